import { parseCrashReport } from './parseCrashReport.js'
import { buildCrashReportFixture } from '../../../test/support/crashReports/buildCrashReportFixture.js'

function buildReportOfSize(byteCount) {
  const emptyReport = buildCrashReportFixture({ stack: '' })
  return { ...emptyReport, stack: 'a'.repeat(byteCount - Buffer.byteLength(JSON.stringify(emptyReport))) }
}

describe('parseCrashReport', () => {
  it('returns a valid report unchanged', () => {
    const report = buildCrashReportFixture()

    expect(parseCrashReport(report)).toEqual(report)
  })

  it('accepts 32,768 bytes', () => {
    expect(() => parseCrashReport(buildReportOfSize(32_768))).not.toThrow()
  })

  it.each([32_769, 10_000_000])('refuses %i bytes', byteCount => {
    expect(() => parseCrashReport(buildReportOfSize(byteCount))).toThrow(`at most 32768 bytes, received ${byteCount}`)
  })

  it('measures the size limit in bytes', () => {
    const report = buildCrashReportFixture({ stack: '語'.repeat(11_000) })

    expect(() => parseCrashReport(report)).toThrow('must be at most 32768 bytes')
  })

  it.each([
    ['callsign', 'Q1ABC'],
    ['id', 'a/b'],
    ['occurredAt', 1e18],
    ['message', { text: 'hello' }]
  ])('names the field %s when its value is %j', (fieldName, value) => {
    const report = buildCrashReportFixture({ [fieldName]: value })

    expect(() => parseCrashReport(report)).toThrow(`crash report is invalid at ${fieldName}`)
  })

  it('refuses null', () => {
    expect(() => parseCrashReport(null)).toThrow('crash report is invalid at its root')
  })
})
