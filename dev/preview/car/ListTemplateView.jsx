import { mdiArrowLeft } from '@mdi/js'

import { TextWithImage } from './TextWithImage'
import { getBackButton } from '../../fakes/headUnit/readTemplates'

export function ListTemplateView({ state }) {
  const { title, sections } = state.list
  return (
    <div className="list">
      <header>
        <button aria-label="Back" onClick={() => getBackButton(state).onPress()}>
          <svg viewBox="0 0 24 24">
            <path d={mdiArrowLeft} />
          </svg>
        </button>
        {title.text}
      </header>
      <div className="rows">
        {sections.items.map(row => (
          <button key={row.title.text} disabled={!row.onPress} onClick={() => row.onPress()}>
            <TextWithImage image={row.image} title={row.title} detail={row.detailedText} />
          </button>
        ))}
      </div>
    </div>
  )
}
