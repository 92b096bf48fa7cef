export * from './ChartPlaceholder'
export * from './TimeChart'
