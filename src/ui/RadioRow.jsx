import { Icon } from './Icon'
import { ListRow } from './ListRow'

export function RadioRow({ isChecked, ...rowProps }) {
  const indicator = isChecked ? <Icon name="radiobox-marked" color="primary" /> : <Icon name="radiobox-blank" />
  return <ListRow role="radio" aria-checked={isChecked} leading={indicator} trailing={null} {...rowProps} />
}
