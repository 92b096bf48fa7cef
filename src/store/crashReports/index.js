import { registerCrashReportsListeners } from './crashReportsListeners'
import { crashReportsSlice } from './crashReportsSlice'

export { recordCrash } from './actions/crashReportActions'

export const crashReportsDomain = {
  slice: crashReportsSlice,
  persistOptions: { whitelist: ['queue'] },
  registerListeners: registerCrashReportsListeners
}
