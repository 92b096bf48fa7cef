import { useTranslation } from 'react-i18next'

import { CopyRow } from './CopyRow'
import { ReportAge } from './ReportAge'
import { useStyles } from '../../../styles'
import { formatLocator } from '../../../tools/maidenhead'
import { ListRow, Section, usePermission } from '../../../ui'

// Indexed by the number of digits that the station withholds, so that no more precision is shown than it sent.
const FRACTION_DIGIT_COUNTS = [5, 3, 2, 1, 1]
const LOCATOR_LENGTHS = [6, 6, 6, 4, 4]

// Map apps expect decimal points in every language.
function formatCoordinates({ lat, lon, ambiguityDigitCount }) {
  return [lat, lon].map(degrees => degrees.toFixed(FRACTION_DIGIT_COUNTS[ambiguityDigitCount])).join(', ')
}

export function PositionSection({ station }) {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const permission = usePermission('location')
  const isApproximate = station.ambiguityDigitCount > 0
  return (
    <Section title={t('station.position.title')}>
      <ReportAge station={station} reportedAt={station.positionAt} style={styles.age} />
      <CopyRow
        icon={isApproximate ? 'map-marker-radius-outline' : 'crosshairs'}
        text={formatCoordinates(station)}
        description={isApproximate ? t('station.position.approximate') : t('station.position.coordinates')}
      />
      <CopyRow
        icon="grid"
        text={formatLocator(station).slice(0, LOCATOR_LENGTHS[station.ambiguityDigitCount])}
        description={t('station.position.locator')}
      />
      {!permission.isGranted && (
        <ListRow
          icon="crosshairs-question"
          title={permission.action.label}
          description={t('station.locationHint')}
          onPress={permission.action.onPress}
        />
      )}
    </Section>
  )
}

const createStyles = ({ sizes }) => ({
  age: { paddingHorizontal: sizes.margin }
})
