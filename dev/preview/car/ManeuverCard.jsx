import { TemplateImage } from './TemplateImage'
import { getCardLines } from '../../fakes/headUnit/readTemplates'

export function ManeuverCard({ maneuver }) {
  const [headline, ...detailLines] = getCardLines(maneuver)
  const { lightColor, darkColor } = maneuver.cardBackgroundColor
  return (
    <div className="card maneuver" style={{ background: `light-dark(${lightColor}, ${darkColor})` }}>
      <div className="headline">
        <TemplateImage image={maneuver.image} />
        {headline}
      </div>
      {detailLines.map(line => (
        <div key={line}>{line}</div>
      ))}
    </div>
  )
}
