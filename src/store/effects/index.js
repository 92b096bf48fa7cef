export * from './scheduleDeadline'
export * from './subscribeWithBackoff'
export * from './syncSubscriptions'
export * from './watchSelector'
