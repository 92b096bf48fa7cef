export * from './BillingFailureBanner'
export * from './PremiumBanner'
export * from './PremiumSection'
export * from './SubscriptionStatusRow'
