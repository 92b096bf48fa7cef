import { TemplateButton } from './TemplateButton'
import { TextWithImage } from './TextWithImage'

export function AlertCard({ alert, onActionPress }) {
  const actions = [alert.primaryAction, alert.secondaryAction].filter(Boolean)
  return (
    <div className="card alert" role="alert">
      <TextWithImage image={alert.image} title={alert.title} detail={alert.subtitle} />
      <div className="alert-actions">
        {actions.map(action => (
          <TemplateButton key={action.title} button={action} onPress={() => onActionPress(action)} />
        ))}
      </div>
    </div>
  )
}
