import { useStyles } from '../styles'
import { BottomSheet } from './BottomSheet'
import { Callsign } from './Callsign'
import { ListRow } from './ListRow'
import { RadioRow } from './RadioRow'
import { SheetScrollView } from './SheetScrollView'
import { Text } from './Text'

/** A sheet with scrolling content under a `title`, or under the callsign `stationId`. */
export function MenuSheet({ title, stationId, children, ...sheetProps }) {
  const styles = useStyles(createStyles)
  return (
    <BottomSheet {...sheetProps}>
      {Boolean(title) && (
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
      )}
      {Boolean(stationId) && (
        <Callsign role="heading" stationId={stationId} variant="callsignLarge" style={styles.title} />
      )}
      <SheetScrollView>{children}</SheetScrollView>
    </BottomSheet>
  )
}

/** A sheet of `actions`, each `{ icon, label, description, onPress }`. It dismisses itself before an action runs. */
export function ActionSheet({ actions, children, ...sheetProps }) {
  function handlePress(action) {
    sheetProps.onDismiss()
    action.onPress()
  }

  return (
    <MenuSheet {...sheetProps}>
      {children}
      {actions.map(action => (
        <ListRow
          key={action.label}
          icon={action.icon}
          title={action.label}
          description={action.description}
          trailing={null}
          onPress={() => handlePress(action)}
        />
      ))}
    </MenuSheet>
  )
}

/** A sheet that selects one of `options`, each `{ value, label, description }`, and then dismisses itself. */
export function OptionSheet({ options, value, onChange, ...sheetProps }) {
  function handleSelect(option) {
    sheetProps.onDismiss()
    onChange(option.value)
  }

  return (
    <MenuSheet {...sheetProps}>
      {options.map(option => (
        <RadioRow
          key={option.label}
          title={option.label}
          description={option.description}
          isChecked={option.value === value}
          onPress={() => handleSelect(option)}
        />
      ))}
    </MenuSheet>
  )
}

const createStyles = ({ space, sizes }) => ({
  title: { paddingHorizontal: sizes.margin, paddingBottom: space }
})
