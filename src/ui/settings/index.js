export * from './LanguageRow'
export * from './ThemeControl'
export * from './useNearbyRadiusOptions'
