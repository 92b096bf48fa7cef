import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { stripVTControlCharacters } from 'node:util'

import { waitUntil } from '../waitUntil'

const KISS_PORT = 8001
const SAMPLE_RATE_HZ = 44_100
const WAV_HEADER_BYTES = 44
// Dire Wolf transmits only after its demodulator has seen a clear channel.
const ONE_SECOND_OF_SILENCE = Buffer.alloc(SAMPLE_RATE_HZ * 2)
const TRANSMITTED_LINE_PATTERN = /^\[0[LH]\] (.*)\n/gm

const CONFIG_LINES = [
  'ADEVICE stdin null',
  `ARATE ${SAMPLE_RATE_HZ}`,
  'MYCALL Q1TNC',
  'MODEM 1200',
  'AGWPORT 0',
  `KISSPORT ${KISS_PORT}`
]

function assertLoopbackOnly() {
  const addresses = Object.values(os.networkInterfaces()).flat()
  if (!addresses.every(address => address.internal)) {
    throw new Error('Dire Wolf listens on every interface: use npm run test:interop, which isolates it')
  }
}

/** Starts Dire Wolf as a TCP KISS TNC that reads its audio from standard input and discards its audio output. */
export async function startDireWolf() {
  assertLoopbackOnly()
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'widepath-direwolf-'))
  fs.writeFileSync(path.join(directory, 'direwolf.conf'), CONFIG_LINES.join('\n'))

  const child = spawn('direwolf', ['-c', 'direwolf.conf', '-t', '0', '-'], {
    cwd: directory,
    stdio: ['pipe', 'pipe', 'inherit']
  })
  const whenExited = once(child, 'exit')
  let output = ''
  child.stdout.setEncoding('utf8').on('data', text => {
    output += text
  })
  await waitUntil(() => output.includes('Ready to accept KISS TCP client'))

  /** Modulates `line` as 1200 baud audio and feeds it to the demodulator. */
  function playPacketAudio(line) {
    const wavPath = path.join(directory, 'packet.wav')
    execFileSync('gen_packets', ['-r', String(SAMPLE_RATE_HZ), '-o', wavPath, '-'], { input: line })
    child.stdin.write(Buffer.concat([fs.readFileSync(wavPath).subarray(WAV_HEADER_BYTES), ONE_SECOND_OF_SILENCE]))
  }

  async function stop() {
    child.kill()
    await whenExited
    fs.rmSync(directory, { recursive: true, force: true })
  }

  return {
    port: KISS_PORT,
    playPacketAudio,
    hasClient: () => output.includes('Attached to KISS TCP client'),
    getTransmittedLines: () => Array.from(output.matchAll(TRANSMITTED_LINE_PATTERN), ([, line]) => line),
    stop
  }
}

/** Returns the description of a TNC2 line by Dire Wolf's decode_aprs. */
export function runDecodeAprs(line) {
  return stripVTControlCharacters(execFileSync('decode_aprs', { input: `${line}\n`, encoding: 'utf8' }))
}
