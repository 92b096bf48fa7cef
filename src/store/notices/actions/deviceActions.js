import { showNotice } from '../noticesSlice'

export const copyText =
  text =>
  (dispatch, _getState, { device }) => {
    device.copyText(text)
    dispatch(showNotice({ messageKey: 'common.copied' }))
  }

export const openUrl =
  url =>
  (dispatch, _getState, { device }) =>
    device.openUrl(url).catch(() => dispatch(showNotice({ messageKey: 'common.linkFailed' })))
