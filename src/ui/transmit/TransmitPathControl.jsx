import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectProfile, updateProfile } from '../../store/profile'
import { useStyles } from '../../styles'
import { SegmentedControl } from '../SegmentedControl'

const TRANSMIT_PATHS = ['internet', 'rf', 'both']

export function TransmitPathControl() {
  const styles = useStyles(createStyles)
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const profile = useSelector(selectProfile)
  return (
    <SegmentedControl
      label={t('profile.transmitThrough')}
      options={TRANSMIT_PATHS.map(value => ({ value, label: t(`profile.paths.${value}`) }))}
      value={profile.transmitVia}
      style={styles.control}
      onChange={transmitVia => dispatch(updateProfile({ transmitVia }))}
    />
  )
}

const createStyles = ({ space, sizes }) => ({
  control: { marginHorizontal: sizes.margin, marginBottom: space / 2 }
})
