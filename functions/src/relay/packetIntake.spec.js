import { createPacketIntake } from './packetIntake.js'

function createIntakeWith(lines, { queueCapacity = 3, logger = { warn: jest.fn() } } = {}) {
  const intake = createPacketIntake({ queueCapacity, duplicateWindowMs: 30_000, logger })
  for (const line of lines) intake.receiveLine(line, Date.now())
  return intake
}

function buildLines(payloadPrefix, lineCount) {
  return Array.from({ length: lineCount }, (_value, index) => `Q1ABC>APRS:${payloadPrefix}${index}`)
}

function takePayloads(intake) {
  return intake.takeEntries(Infinity).map(({ packet }) => packet.payload)
}

describe('createPacketIntake', () => {
  it('ignores a line without a valid header', () => {
    expect(takePayloads(createIntakeWith(['no header', 'Q1ABC>APRS:>0']))).toEqual(['>0'])
  })

  it('removes a digipeated copy', () => {
    expect(takePayloads(createIntakeWith(['Q1ABC>APRS,WIDE1-1:>0', 'Q1ABC>APRS,Q3DIG*:>0']))).toEqual(['>0'])
  })

  it('keeps every packet up to its capacity', () => {
    expect(takePayloads(createIntakeWith(buildLines('>', 3)))).toEqual(['>0', '>1', '>2'])
  })

  it('keeps the newest packets far beyond its capacity', () => {
    expect(takePayloads(createIntakeWith(buildLines('>', 1000)))).toEqual(['>997', '>998', '>999'])
  })

  it('logs the number of dropped packets', () => {
    const logger = { warn: jest.fn() }

    takePayloads(createIntakeWith(buildLines('>', 10), { logger }))

    expect(logger.warn).toHaveBeenCalledWith('Packet queue overflowed', { droppedCount: 7, queueCapacity: 3 })
  })

  it.each([':Q2DEF    :hello{', ':Q2DEF    :ack'])('drops no packet of the form %s', payloadPrefix => {
    const intake = createIntakeWith([...buildLines(payloadPrefix, 50), ...buildLines('>', 50)])

    expect(takePayloads(intake).filter(payload => payload.startsWith(payloadPrefix))).toHaveLength(50)
  })

  it('returns a message before older packets', () => {
    const intake = createIntakeWith(['Q1ABC>APRS:>0', 'Q1ABC>APRS::Q2DEF    :hello'])

    expect(takePayloads(intake)).toEqual([':Q2DEF    :hello', '>0'])
  })

  it('removes queued packets whose keys are imported later', () => {
    const predecessor = createIntakeWith(buildLines('>', 2))
    const successor = createIntakeWith(buildLines('>', 3))
    takePayloads(predecessor)

    successor.importDuplicateKeys(predecessor.exportDuplicateKeys())

    expect(takePayloads(successor)).toEqual(['>2'])
  })

  it('exports keys that fit in a Firestore document', () => {
    const intake = createIntakeWith(buildLines('>', 40_000), { queueCapacity: Infinity })
    takePayloads(intake)

    expect(intake.exportDuplicateKeys().length).toBeLessThan(1_000_000)
  })
})
