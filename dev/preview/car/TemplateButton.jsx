import { TemplateImage } from './TemplateImage'
import { getButtonName } from '../../fakes/headUnit/readTemplates'

export function TemplateButton({ button, onPress = button.onPress }) {
  return (
    <button
      className={button.image ? 'icon-button' : 'text-button'}
      aria-label={getButtonName(button)}
      onClick={() => onPress()}
    >
      {button.image ? <TemplateImage image={button.image} /> : button.title}
    </button>
  )
}
