import { authDomain } from './auth'
import { backgroundDomain } from './background'
import { beaconDomain } from './beacon'
import { carDomain } from './car'
import { connectionDomain } from './connection'
import { crashReportsDomain } from './crashReports'
import { followsDomain } from './follows'
import { historyDomain } from './history'
import { registerLifecycleListeners } from './lifecycleListeners'
import { locationDomain } from './location'
import { mapDomain } from './map'
import { messagesDomain } from './messages'
import { noticesSlice } from './notices'
import { outboxDomain } from './outbox'
import { permissionsDomain } from './permissions'
import { persistenceSlice } from './persistence'
import { premiumDomain } from './premium'
import { profileDomain } from './profile'
import { runtimeSlice } from './runtime'
import { searchDomain } from './search'
import { settingsDomain } from './settings'
import { stationsDomain } from './stations'
import { tncDomain } from './tnc'
import { tracksDomain } from './tracks'

/**
 * Every domain of the store: `{ slice, persistOptions, registerListeners }`, the last two optional.
 * A domain imports only from the domains before it; the later ones listen to its actions.
 */
export const DOMAINS = [
  { slice: runtimeSlice, registerListeners: registerLifecycleListeners },
  { slice: noticesSlice },
  { slice: persistenceSlice },
  settingsDomain,
  connectionDomain,
  permissionsDomain,
  locationDomain,
  backgroundDomain,
  profileDomain,
  premiumDomain,
  authDomain,
  followsDomain,
  tncDomain,
  stationsDomain,
  mapDomain,
  historyDomain,
  searchDomain,
  outboxDomain,
  messagesDomain,
  beaconDomain,
  tracksDomain,
  carDomain,
  crashReportsDomain
]
