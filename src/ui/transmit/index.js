export * from './TransmitPathControl'
export * from './useRemedyAction'
export * from './useTncStatusText'
