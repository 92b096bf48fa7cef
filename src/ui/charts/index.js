export * from './Chart'
export * from './ChartPlaceholder'
export * from './TimeChart'
