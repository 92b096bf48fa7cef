import { nanoid } from '@reduxjs/toolkit'

export function buildCrashReportFixture(overrides) {
  return {
    id: nanoid(),
    origin: 'uncaughtError',
    isFatal: true,
    occurredAt: 1_800_000_000_000,
    name: 'TypeError',
    message: 'undefined is not a function',
    stack: 'at sendBeacon (index.android.bundle:1:52113)',
    componentStack: '',
    platform: 'android',
    appVersion: '1.0.0',
    osVersion: '16',
    deviceModel: 'Pixel 9',
    ...overrides
  }
}
