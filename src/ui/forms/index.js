export * from './FormField'
export * from './FormFooter'
export * from './RemoveButton'
export * from './useDiscardConfirmation'
