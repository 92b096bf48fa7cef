import * as v from 'valibot'

import { TCP_ADDRESS_SCHEMA } from './tcpAddressSchema'

const getErrorCodes = fields => v.safeParse(TCP_ADDRESS_SCHEMA, fields).issues.map(issue => issue.message)

describe('TCP_ADDRESS_SCHEMA', () => {
  it.each([
    [' DireWolf.local ', 'direwolf.local', 8001],
    ['digipi', 'digipi', 8001],
    ['192.168.1.20:8100', '192.168.1.20', 8100],
    ['192.168.1.20 : 8100', '192.168.1.20', 8100],
    ['192.168.1.20 8100', '192.168.1.20', 8100],
    ['192.168.1.20:', '192.168.1.20', 8001],
    ['192,168,1,20', '192.168.1.20', 8001],
    ['direwolf. local', 'direwolf.local', 8001],
    ['１９２。１６８。１。２０：８１００', '192.168.1.20', 8100],
    ['\u202a192.168.1.20\u202c', '192.168.1.20', 8001],
    ['tcp://tnc–pi.local:8100/', 'tnc-pi.local', 8100],
    ['fd00::20', 'fd00::20', 8001],
    ['[FD00::20]', 'fd00::20', 8001],
    ['[fd00::20]:8100', 'fd00::20', 8100],
    ['fe80::1%wlan0', 'fe80::1%wlan0', 8001]
  ])('reads the host field %j as %s, port %i', (text, host, port) => {
    expect(v.parse(TCP_ADDRESS_SCHEMA, { host: text, port: '8001' })).toEqual({ host, port })
  })

  it.each([
    ['', 8001],
    [' ８１００ ', 8100],
    ['65535', 65_535]
  ])('reads the port field %j as %i', (text, port) => {
    expect(v.parse(TCP_ADDRESS_SCHEMA, { host: 'digipi', port: text }).port).toBe(port)
  })

  it('requires a host', () => {
    expect(getErrorCodes({ host: '  ', port: '8001' })[0]).toBe('hostRequired')
  })

  it.each(['192.168.1', '192.168.1.256', 'my tnc', 'tnc..local', 'fd00:::20', 'pi@digipi', 'a'.repeat(254)])(
    'refuses the host %#',
    host => {
      expect(getErrorCodes({ host, port: '8001' })).toEqual(['hostInvalid'])
    }
  )

  it.each(['0', '65536', '-1', '80.5', '1e3', 'kiss'])('refuses the port %j', port => {
    expect(getErrorCodes({ host: 'digipi', port })).toEqual(['portInvalid'])
  })
})
