/** Returns the `icon`, `title` and `description` of a TNC configuration. */
export function describeTnc({ kind, name, host, port }, t) {
  if (kind === 'tcp') return { icon: 'lan', title: host, description: t('radio.link.tcpDescription', { port }) }
  return {
    icon: 'bluetooth',
    title: name ?? t('radio.scan.unnamedDevice'),
    description: t('radio.link.bleDescription')
  }
}
