/** Makes the fake `files` service download each file that a phone would pass to its share sheet. */
export function downloadSharedFiles(files) {
  const { shareFile } = files
  files.shareFile = async options => {
    await shareFile(options)
    const { fileName, mimeType, text } = files.sharedFiles.at(-1)
    const link = document.createElement('a')
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }))
    link.download = fileName
    link.click()
    URL.revokeObjectURL(link.href)
  }
}
