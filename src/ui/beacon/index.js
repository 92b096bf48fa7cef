export * from './BeaconButton'
export * from './BeaconStatus'
export * from './ManualBeaconDialogs'
export * from './useManualBeacon'
