/**
 * `sharedFiles` lists each `{ fileName, mimeType, text }` that reached the share sheet.
 * Writes reject while `isWriteFailing` is set, and sharing while `isShareFailing` is.
 */
export function createFakeFiles() {
  const files = {
    fileByPath: new Map(),
    sharedFiles: [],
    isWriteFailing: false,
    isShareFailing: false,
    async createExportFile(fileName) {
      const path = `/cache/exports/${fileName}`
      files.fileByPath.set(path, { fileName, parts: [] })
      return path
    },
    async appendText(path, text) {
      if (files.isWriteFailing) throw new Error(`Simulated write failure for path ${path}`)
      files.fileByPath.get(path).parts.push(text)
    },
    async shareFile({ path, mimeType }) {
      if (files.isShareFailing) throw new Error(`Simulated share failure for path ${path}`)
      const { fileName, parts } = files.fileByPath.get(path)
      files.sharedFiles.push({ fileName, mimeType, text: parts.join('') })
    },
    async removeExportFiles() {
      files.fileByPath.clear()
    }
  }
  return files
}
