import { HOUR_MS } from '@widepath/domain'

import { parseCrashReport } from '../../../functions/src/crashReports/parseCrashReport'
import { createTestStore, OPERATOR_PROFILE, restartTestStore } from '../../../test/support/createTestStore'
import { reportError } from '../runtime'

jest.mock('firebase-functions/https', () => ({ HttpsError: Error }))

const getSentMessages = ({ crashReporter }) => crashReporter.getReports().map(report => report.message)

async function emitRejections({ errors }, messages) {
  messages.forEach(message => errors.emitUnhandledRejection(new Error(message)))
  await jest.advanceTimersByTimeAsync(100)
}

describe('crash reports', () => {
  it('sends a fatal error with the app version and the phone model', async () => {
    const { services } = await createTestStore()

    await services.errors.emitFatalError(new TypeError('undefined is not a function'))
    await jest.advanceTimersByTimeAsync(0)

    expect(services.crashReporter.getReports()).toEqual([
      {
        id: expect.any(String),
        origin: 'uncaughtError',
        isFatal: true,
        occurredAt: Date.parse('2027-01-08T12:00:00Z'),
        name: 'TypeError',
        message: 'undefined is not a function',
        stack: expect.stringContaining('crashReports.spec.js:'),
        componentStack: '',
        platform: 'android',
        appVersion: '1.0.0',
        osVersion: '1',
        deviceModel: 'Simulated phone'
      }
    ])
  })

  it('reduces an oversized error to a report that the server accepts', async () => {
    const { services } = await createTestStore()
    const longText = '語'.repeat(50_000)

    await services.errors.emitFatalError({ message: longText, stack: `\n  at ${longText.slice(0, 500)}`.repeat(500) })
    await jest.advanceTimersByTimeAsync(0)

    const [report] = services.crashReporter.getReports()
    expect(parseCrashReport(report)).toEqual(report)
  })

  it("removes the operator's callsign, passcode and comment", async () => {
    const { services } = await createTestStore({ profile: { ...OPERATOR_PROFILE, comment: 'at the cabin' } })

    await emitRejections(services, [`Q1ABC-7 with ${OPERATOR_PROFILE.passcode} failed at the cabin`])

    expect(getSentMessages(services)).toEqual(['[…] with […] failed […]'])
  })

  it('sends an error that a listener threw', async () => {
    const { store, services } = await createTestStore()

    store.dispatch(reportError(new Error('listener failure')))
    await jest.advanceTimersByTimeAsync(0)

    expect(getSentMessages(services)).toEqual(['listener failure'])
  })

  it('sends a fatal error after the restart that follows it', async () => {
    const crashedApp = await createTestStore()
    await crashedApp.services.errors.emitFatalError(new Error('fatal failure'))

    const { services } = await restartTestStore(crashedApp)
    await jest.advanceTimersByTimeAsync(0)

    expect(getSentMessages(services)).toEqual(['fatal failure'])
  })

  it('sends a repeated error once', async () => {
    const { services } = await createTestStore()

    await emitRejections(services, ['first', 'first', 'second'])

    expect(getSentMessages(services)).toEqual(['first', 'second'])
  })

  it('sends at most 20 non-fatal errors per launch', async () => {
    const { services } = await createTestStore()

    await emitRejections(services, [...'abcdefghijklmnopqrstuvwxyz'])

    expect(getSentMessages(services)).toHaveLength(20)
  })

  it('holds a report until the phone is online', async () => {
    const { services } = await createTestStore()
    services.network.setValue(false)
    await emitRejections(services, ['offline failure'])
    expect(getSentMessages(services)).toEqual([])

    services.network.setValue(true)
    await jest.advanceTimersByTimeAsync(0)

    expect(getSentMessages(services)).toEqual(['offline failure'])
  })

  it.each([
    ['unavailable', 2000],
    ['rateLimited', HOUR_MS]
  ])('retries an upload that failed as %s after %d ms', async (code, delayMs) => {
    const { services } = await createTestStore()
    services.crashReporter.setErrorCode(code)
    await emitRejections(services, ['first'])
    services.crashReporter.setErrorCode(null)

    await jest.advanceTimersByTimeAsync(delayMs - 200)
    expect(getSentMessages(services)).toEqual([])
    await jest.advanceTimersByTimeAsync(200)
    expect(getSentMessages(services)).toEqual(['first'])
  })

  it('drops a report that the server refuses as invalid', async () => {
    const { services } = await createTestStore()
    services.crashReporter.setErrorCode('invalidReport')
    await emitRejections(services, ['first'])
    services.crashReporter.setErrorCode(null)

    await emitRejections(services, ['second'])

    expect(getSentMessages(services)).toEqual(['second'])
  })
})
