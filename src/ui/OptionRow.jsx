import { useState } from 'react'

import { ListRow } from './ListRow'
import { OptionSheet } from './MenuSheet'

/** A row that shows the selected option and opens an OptionSheet. */
export function OptionRow({ icon, title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false)
  const selectedOption = options.find(option => option.value === value)
  return (
    <>
      <ListRow icon={icon} title={title} description={selectedOption?.label} onPress={() => setIsOpen(true)} />
      <OptionSheet
        isVisible={isOpen}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  )
}
