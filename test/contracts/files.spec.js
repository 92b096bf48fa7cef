import { mkdtemp, readFile, rm } from 'node:fs/promises'
import os from 'node:os'
import { basename, join } from 'node:path'
import { fileURLToPath } from 'node:url'
import FileSystem from 'react-native-fs'
import Share from 'react-native-share'

import { createFakeFiles } from '../../dev/fakes/files'
import { createFiles } from '../../src/services/files'

jest.mock('react-native-fs', () => {
  const fs = require('node:fs')
  return {
    appendFile: fs.promises.appendFile,
    exists: async path => fs.existsSync(path),
    mkdir: path => fs.promises.mkdir(path, { recursive: true }),
    unlink: path => fs.promises.rm(path, { recursive: true }),
    writeFile: fs.promises.writeFile
  }
})
jest.mock('react-native-share', () => ({ open: jest.fn() }))

const MIME_TYPE = 'application/gpx+xml'

beforeEach(async () => {
  FileSystem.CachesDirectoryPath = await mkdtemp(join(os.tmpdir(), 'widepath-files-'))
})

afterEach(() => rm(FileSystem.CachesDirectoryPath, { recursive: true }))

/** Returns the adapter with the fake's `sharedFiles` list, filled as a receiving app would read each file. */
function createObservedAdapter() {
  const sharedFiles = []
  Share.open.mockImplementation(async ({ url, type }) => {
    const path = fileURLToPath(url)
    sharedFiles.push({ fileName: basename(path), mimeType: type, text: await readFile(path, 'utf8') })
  })
  return { ...createFiles(), sharedFiles }
}

async function shareText(files, fileName, parts) {
  const path = await files.createExportFile(fileName)
  for (const part of parts) await files.appendText(path, part)
  await files.shareFile({ path, mimeType: MIME_TYPE })
}

describe.each([
  ['adapter', createObservedAdapter],
  ['fake', createFakeFiles]
])('files %s', (_name, createService) => {
  it('shares the appended text under the file name', async () => {
    const files = createService()

    await shareText(files, 'Uludağ 富士山.gpx', ['first ', '🗻'])

    expect(files.sharedFiles).toEqual([{ fileName: 'Uludağ 富士山.gpx', mimeType: MIME_TYPE, text: 'first 🗻' }])
  })

  it('replaces an earlier file of the same name', async () => {
    const files = createService()
    await shareText(files, 'track.gpx', ['a long first text'])

    await shareText(files, 'track.gpx', ['second'])

    expect(files.sharedFiles[1].text).toBe('second')
  })

  it('cannot share a file after removeExportFiles', async () => {
    const files = createService()
    const path = await files.createExportFile('track.gpx')

    await files.removeExportFiles()

    await expect(files.shareFile({ path, mimeType: MIME_TYPE })).rejects.toThrow()
  })

  it('resolves removeExportFiles before any export', async () => {
    await expect(createService().removeExportFiles()).resolves.toBeUndefined()
  })
})

describe('the share sheet', () => {
  it('receives an encoded URL in the cache directory, and does not fail on cancellation', async () => {
    await shareText(createObservedAdapter(), 'Ridge loop.gpx', [])

    expect(Share.open).toHaveBeenLastCalledWith({
      url: `file://${FileSystem.CachesDirectoryPath}/exports/Ridge%20loop.gpx`,
      type: MIME_TYPE,
      failOnCancel: false
    })
  })
})
