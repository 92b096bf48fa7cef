import { selectIsOffline } from '../connection'
import { scheduleDeadline, subscribeWhile } from '../effects'
import { reportError, selectAreEffectsStarted } from '../runtime'
import { recordCrash, uploadOldestCrashReport } from './actions/crashReportActions'
import { selectNextUploadAt } from './crashReportsSlice'

function subscribeToErrors({ dispatch, extra: { errors } }) {
  return errors.subscribe(event => dispatch(recordCrash(event)))
}

export function registerCrashReportsListeners(startListening) {
  subscribeWhile(startListening, { selectIsActive: selectAreEffectsStarted, subscribe: subscribeToErrors })
  startListening({
    actionCreator: reportError,
    effect: ({ payload: error }, { dispatch }) => dispatch(recordCrash({ error, origin: 'uncaughtError' }))
  })
  scheduleDeadline(startListening, {
    selectDeadlineAt: state => (selectIsOffline(state) ? null : selectNextUploadAt(state)),
    onDeadline: ({ dispatch }) => dispatch(uploadOldestCrashReport()),
    isDueOnClockRollback: true
  })
}
