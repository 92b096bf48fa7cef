import { SECOND_MS } from '@widepath/domain'
import moment from 'moment'

import { formatDistance, formatDuration } from '../../fakes/headUnit/readTemplates'

export function EstimatesCard({ travelEstimates: { distanceRemaining, timeRemaining } }) {
  const arrivalTime = moment(Date.now() + timeRemaining.seconds * SECOND_MS).format('HH:mm')
  return (
    <div className="card estimates">
      <div className="title">{formatDuration(timeRemaining.seconds)}</div>
      <div className="detail">
        {formatDistance(distanceRemaining)} · {arrivalTime}
      </div>
    </div>
  )
}
