import { DAY_MS } from '@widepath/domain'

import { createFakeCrashReporter } from '../../dev/fakes/crashReporter'
import { createCrashReporter } from '../../src/services/firebase/crashReporter'
import { createClientApp, getAdminFirestore } from '../support/backend'
import { buildCrashReportFixture } from '../support/crashReports/buildCrashReportFixture'

async function fetchStoredReports(message) {
  const snapshot = await getAdminFirestore().collection('crashReports').where('message', '==', message).get()
  return snapshot.docs.map(document => document.data())
}

function setUpAdapter() {
  return { crashReporter: createCrashReporter(createClientApp().functions), findReports: fetchStoredReports }
}

function setUpFake() {
  const crashReporter = createFakeCrashReporter()
  const findReports = async message => crashReporter.getReports().filter(report => report.message === message)
  return { crashReporter, findReports }
}

describe.each([
  ['adapter', setUpAdapter],
  ['fake', setUpFake]
])('crash reporter contract: %s', (_name, setUp) => {
  it('stores a report once when it is sent twice', async () => {
    const { crashReporter, findReports } = setUp()
    const report = buildCrashReportFixture({ message: 'sent twice' })

    await crashReporter.sendReport(report)
    await crashReporter.sendReport(report)

    await expect(findReports('sent twice')).resolves.toMatchObject([{ name: 'TypeError', deviceModel: 'Pixel 9' }])
  })
})

describe('storeCrashReport', () => {
  it('adds only the receive time and the expiry to a report', async () => {
    const report = buildCrashReportFixture({ message: 'stored fields' })

    await setUpAdapter().crashReporter.sendReport(report)

    const [storedReport] = await fetchStoredReports('stored fields')
    const addedFieldNames = Object.keys(storedReport).filter(fieldName => !(fieldName in report))
    expect(addedFieldNames.sort()).toEqual(['expiresAt', 'receivedAt'])
  })

  it('sets a report to expire after 30 days', async () => {
    await setUpAdapter().crashReporter.sendReport(buildCrashReportFixture({ message: 'retention' }))

    const [{ expiresAt, receivedAt }] = await fetchStoredReports('retention')
    expect(Math.round((expiresAt.toMillis() - receivedAt.toMillis()) / DAY_MS)).toBe(30)
  })

  it('refuses a report over 32 KB and names the limit', async () => {
    const upload = setUpAdapter().crashReporter.sendReport(buildCrashReportFixture({ stack: 'x'.repeat(33_000) }))

    await expect(upload).rejects.toMatchObject({ code: 'invalidReport', message: expect.stringContaining('32768') })
  })

  // This exhausts the quota of the loopback address for the rest of the run, so it is the last test.
  it('refuses a report from a client that has sent 20 within the hour', async () => {
    const { crashReporter } = setUpAdapter()
    for (let index = 0; index < 20; index++) {
      await Promise.allSettled([crashReporter.sendReport(buildCrashReportFixture())])
    }

    await expect(crashReporter.sendReport(buildCrashReportFixture())).rejects.toMatchObject({ code: 'rateLimited' })
  })
})
