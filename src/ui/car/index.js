export * from './SendToCarButton'
