export * from './carFixtures'
export * from './createCarDriver'
export * from './startTestCar'
