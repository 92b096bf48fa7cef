import { useNavigation } from '@react-navigation/native'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, TextInput, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { selectSearchQuery, selectSearchStatus, setSearchQuery } from '../../../store/search'
import { FONT_FAMILIES, useStyles, useTheme } from '../../../styles'
import { FocusedStatusBar, IconButton } from '../../../ui'

// A station id has at most 9 characters. The remainder is for pasted spaces.
const MAX_QUERY_LENGTH = 24

export function SearchBar() {
  const styles = useStyles(createStyles)
  const { colors, dark: isDark } = useTheme()
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const { top, left, right } = useSafeAreaInsets()
  const query = useSelector(selectSearchQuery)
  const isLoading = useSelector(selectSearchStatus) === 'loading'
  const inputRef = useRef(null)

  function clearQuery() {
    dispatch(setSearchQuery(''))
    inputRef.current.focus()
  }

  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <FocusedStatusBar hasDarkBackground />
      <View style={styles.field}>
        <IconButton icon="arrow-left" color="onSurface" label={t('common.back')} onPress={() => navigation.goBack()} />
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label={t('search.placeholder')}
          placeholder={t('search.placeholder')}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          value={query}
          onChangeText={text => dispatch(setSearchQuery(text))}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          disableFullscreenUI
          returnKeyType="search"
          maxLength={MAX_QUERY_LENGTH}
          maxFontSizeMultiplier={1.5}
          style={[styles.input, query !== '' && styles.filledInput]}
        />
        {isLoading && <ActivityIndicator aria-hidden color={colors.primary} />}
        {query !== '' && <IconButton icon="close" label={t('search.clear')} onPress={clearQuery} />}
      </View>
    </View>
  )
}

const createStyles = ({ colors, space, sizes }) => ({
  header: { backgroundColor: colors.header },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space * 1.5,
    marginTop: space * 0.75,
    marginBottom: space * 1.5,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.background
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: space / 2,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.onSurface,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16
  },
  filledInput: { fontFamily: FONT_FAMILIES.monoBold }
})
