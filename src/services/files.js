import FileSystem from 'react-native-fs'
import Share from 'react-native-share'

export function createFiles() {
  // On Android, the cache is the only private directory that the FileProvider of react-native-share exposes.
  const exportDirectory = `${FileSystem.CachesDirectoryPath}/exports`

  return {
    /** Creates an empty file, replacing any of the same name, and resolves with its path. */
    async createExportFile(fileName) {
      const path = `${exportDirectory}/${fileName}`
      await FileSystem.mkdir(exportDirectory)
      await FileSystem.writeFile(path, '', 'utf8')
      return path
    },

    async appendText(path, text) {
      await FileSystem.appendFile(path, text, 'utf8')
    },

    /** Opens the share sheet. Cancelling it resolves too. The file stays, because the receiving app reads it later. */
    async shareFile({ path, mimeType }) {
      await Share.open({ url: `file://${encodeURI(path)}`, type: mimeType, failOnCancel: false })
    },

    async removeExportFiles() {
      if (await FileSystem.exists(exportDirectory)) await FileSystem.unlink(exportDirectory)
    }
  }
}
