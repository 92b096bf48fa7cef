import { useCallback, useEffect } from 'react'
import { Keyboard, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch } from 'react-redux'

import { SearchBar } from './components/SearchBar'
import { SearchResults } from './components/SearchResults'
import { locateSearchResult, setSearchQuery } from '../../store/search'
import { useStyles } from '../../styles'

/** A result is shown on the map, unless the route's `opensStationPage` parameter is set. */
export function SearchScreen({ navigation, route }) {
  const styles = useStyles(createStyles)
  const dispatch = useDispatch()
  const { left, right, bottom } = useSafeAreaInsets()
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
      <View style={[styles.results, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}>
        <SearchResults onStationPress={openResult} />
      </View>
    </KeyboardAvoidingView>
  )
}

const createStyles = ({ colors, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  results: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth }
})
