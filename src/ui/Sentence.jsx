import { Text } from './Text'
import { spellCallsignsInText } from '../tools/spellCallsign'

/** Text whose callsigns a screen reader spells. `children` is one string. */
export function Sentence({ children = '', ...textProps }) {
  const spelledText = spellCallsignsInText(children)
  return (
    <Text aria-label={spelledText === children ? undefined : spelledText} {...textProps}>
      {children}
    </Text>
  )
}
