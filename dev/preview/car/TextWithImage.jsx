import { TemplateImage } from './TemplateImage'
import { formatText } from '../../fakes/headUnit/readTemplates'

export function TextWithImage({ image, title, detail }) {
  return (
    <div className="text-with-image">
      <TemplateImage image={image} />
      <div>
        <div className="title">{formatText(title)}</div>
        <div className="detail">{formatText(detail)}</div>
      </div>
    </div>
  )
}
