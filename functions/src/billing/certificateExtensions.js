// node:crypto verifies certificates but does not list their extensions, so this module reads them from the DER bytes.

const EXTENSIONS_TAG = 0xa3
const LONG_LENGTH_FLAG = 0x80

function readElement(bytes, offset) {
  const lengthByte = bytes[offset + 1]
  const lengthByteCount = lengthByte & LONG_LENGTH_FLAG ? lengthByte - LONG_LENGTH_FLAG : 0
  const contentLength = lengthByteCount > 0 ? bytes.readUIntBE(offset + 2, lengthByteCount) : lengthByte
  const contentOffset = offset + 2 + lengthByteCount
  const endOffset = contentOffset + contentLength
  return { tag: bytes[offset], content: bytes.subarray(contentOffset, endOffset), endOffset }
}

function readChildren({ content }) {
  const children = []
  let offset = 0
  while (offset < content.length) {
    const child = readElement(content, offset)
    children.push(child)
    offset = child.endOffset
  }
  return children
}

/** Returns the DER-encoded object identifier of each extension, in hexadecimal (RFC 5280, section 4.1). */
export function readExtensionIds(certificate) {
  const [signedFields] = readChildren(readElement(certificate.raw, 0))
  const extensionsField = readChildren(signedFields).find(field => field.tag === EXTENSIONS_TAG)
  if (!extensionsField) return []

  const [extensionList] = readChildren(extensionsField)
  return readChildren(extensionList).map(extension => {
    const [objectIdentifier] = readChildren(extension)
    return objectIdentifier.content.toString('hex')
  })
}
