import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { disconnectTnc, reconnectTnc } from '../../../store/tnc'
import { Button, ButtonRow, usePermission } from '../../../ui'

function getDisconnectLabelKey({ status, failureCount }) {
  if (status === 'connected') return 'radio.link.disconnect'
  return failureCount > 0 ? 'radio.link.stop' : 'common.cancel'
}

function getConnectLabelKey({ status, reconnectAt }) {
  if (status === 'connected') return 'radio.link.reconnect'
  return reconnectAt === null ? 'radio.link.connect' : 'radio.link.retryNow'
}

export function LinkButtons({ link }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const permission = usePermission('bluetooth')
  const needsPermission = link.errorCode === 'permissionDenied' && !permission.isGranted
  const canDisconnect = link.status !== 'disconnected' || link.reconnectAt !== null
  const canConnect = link.status === 'disconnected' || (link.status === 'connected' && link.errorCode !== null)
  const connectAction = { label: t(getConnectLabelKey(link)), onPress: () => dispatch(reconnectTnc()) }
  return (
    <ButtonRow>
      {canDisconnect && (
        <Button variant="tonal" label={t(getDisconnectLabelKey(link))} onPress={() => dispatch(disconnectTnc())} />
      )}
      {canConnect && <Button {...(needsPermission ? permission.action : connectAction)} />}
    </ButtonRow>
  )
}
