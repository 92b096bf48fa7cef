import { useCallback, useEffect } from 'react'
import { Keyboard, StyleSheet } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch } from 'react-redux'

import { SearchBar } from './components/SearchBar'
import { SearchResults } from './components/SearchResults'
import { locateSearchResult, setSearchQuery } from '../../store/search'
import { ContentColumn } from '../../ui'

/** A result is shown on the map, unless the route's `opensStationPage` parameter is set. */
export function SearchScreen({ navigation, route }) {
  const dispatch = useDispatch()
  const { bottom } = useSafeAreaInsets()
  const opensStationPage = route.params?.opensStationPage

  useEffect(() => () => dispatch(setSearchQuery('')), [dispatch])

  const openResult = useCallback(
    stationId => {
      Keyboard.dismiss()
      if (opensStationPage) navigation.navigate('Station', { stationId })
      else dispatch(locateSearchResult(stationId))
    },
    [dispatch, navigation, opensStationPage]
  )

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      <SearchBar />
      <ContentColumn hasBottomInset>
        <SearchResults onStationPress={openResult} />
      </ContentColumn>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 }
})
