import * as v from 'valibot'

import { normalizeTypedText } from '../../ui/forms/normalizeTypedText'

export const DEFAULT_KISS_PORT = 8001
const MAX_PORT = 65_535
const MAX_HOST_LENGTH = 253

const URL_SCHEME_PATTERN = /^[a-z+]+:\/\//
// Keyboards offer a decimal comma or an ideographic full stop for the dot, and insert a space after it.
const DOT_PATTERN = /[.,。] */g
const BRACKETED_HOST_PATTERN = /^\[(.*)\](?:\s*:\s*(.*))?$/
const HOST_AND_PORT_PATTERN = /^([^:\s]+)(?:\s*:\s*([^:]*)|\s+(\d+))$/
// The last label needs a letter, so that an incomplete IPv4 address is not taken for a name.
const HOST_NAME_PATTERN = /^([\w-]+\.)*\d*[a-z][\w-]*\.?$/
const IPV6_ZONE_PATTERN = /%\w+$/
const IP_ADDRESS_SCHEMA = v.pipe(v.string(), v.ip())

/** Splits typed or pasted text into `{ host, portText }`. `portText` is null unless the text includes a port. */
export function splitAddress(text) {
  const address = normalizeTypedText(text)
    .toLowerCase()
    .replace(DOT_PATTERN, '.')
    .replace(URL_SCHEME_PATTERN, '')
    .replace(/\/$/, '')
  const match = BRACKETED_HOST_PATTERN.exec(address) ?? HOST_AND_PORT_PATTERN.exec(address)
  if (!match) return { host: address, portText: null }

  const [, host, portAfterColon, portAfterSpace] = match
  return { host, portText: portAfterColon || portAfterSpace || null }
}

function isValidHost(host) {
  if (host.length > MAX_HOST_LENGTH) return false
  return HOST_NAME_PATTERN.test(host) || v.is(IP_ADDRESS_SCHEMA, host.replace(IPV6_ZONE_PATTERN, ''))
}

function isValidPort(portText) {
  return /^\d+$/.test(portText) && Number(portText) >= 1 && Number(portText) <= MAX_PORT
}

function normalizeFields(fields) {
  const { host, portText } = splitAddress(fields.host)
  return { host, port: portText || normalizeTypedText(fields.port) || String(DEFAULT_KISS_PORT) }
}

/** Turns the form's `{ host, port }` texts into a host and a port number. A port in the host field takes precedence. */
export const TCP_ADDRESS_SCHEMA = v.pipe(
  v.object({ host: v.string(), port: v.string() }),
  v.transform(normalizeFields),
  v.object({
    host: v.pipe(v.string(), v.nonEmpty('hostRequired'), v.check(isValidHost, 'hostInvalid')),
    port: v.pipe(v.string(), v.check(isValidPort, 'portInvalid'), v.transform(Number))
  })
)
