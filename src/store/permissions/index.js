import { registerPermissionsListeners } from './permissionsListeners'
import { permissionsSlice } from './permissionsSlice'

export * from './actions/permissionActions'
export * from './permissionsSlice'

export const permissionsDomain = { slice: permissionsSlice, registerListeners: registerPermissionsListeners }
