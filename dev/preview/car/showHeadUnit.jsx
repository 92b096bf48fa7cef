import { HeadUnit } from './HeadUnit'
import { renderRoot } from '../renderRoot'

/** Covers the phone's page with the head unit. For acceptance tests, whose page has no control panels. */
export function showHeadUnit(headUnit) {
  const rootTag = Object.assign(document.createElement('div'), { id: 'headUnit' })
  Object.assign(rootTag.style, { position: 'fixed', top: 0, zIndex: 200_000 })
  document.body.append(rootTag)
  return renderRoot(() => <HeadUnit headUnit={headUnit} />, rootTag)
}
