import { parsePacket } from '@widepath/aprs'

import { createDuplicateFilter, getDuplicateKey } from './duplicateFilter.js'

describe('getDuplicateKey', () => {
  it.each([
    'Q2DEF>APRS,WIDE1-1:>On air',
    'Q2DEF>APRS,Q3DIG*,qAR,Q3GW:>On air  ',
    'Q3GW>APZ001,WIDE1-1:}Q2DEF>APRS,TCPIP,Q3GW*:>On air'
  ])('reduces %s to source, destination and payload', line => {
    expect(getDuplicateKey(parsePacket(line))).toBe('Q2DEF>APRS:>On air')
  })
})

describe('createDuplicateFilter', () => {
  it('accepts a key again one window after its last acceptance', () => {
    const filter = createDuplicateFilter(30_000)

    const results = [0, 2000, 29_999, 30_000, 31_000].map(receivedAt => filter.acceptKey('key', receivedAt))

    expect(results).toEqual([true, false, false, true, false])
  })

  it('detects a duplicate across an eviction', () => {
    const filter = createDuplicateFilter(30_000)
    filter.acceptKey('first', 0)
    filter.acceptKey('second', 29_000)
    filter.acceptKey('third', 31_000)

    expect(filter.acceptKey('second', 32_000)).toBe(false)
  })

  it('retains at most two windows of keys', () => {
    const filter = createDuplicateFilter(30_000)

    for (let index = 0; index < 3000; index++) filter.acceptKey(`key ${index}`, index * 1000)

    expect(filter.exportEntries()).toHaveLength(60)
  })

  it('retains minKeyCount keys beyond the window', () => {
    const filter = createDuplicateFilter(1000, { minKeyCount: 100 })

    for (let index = 0; index < 201; index++) filter.acceptKey(`key ${index}`, index * 1000)

    expect(filter.exportEntries()).toHaveLength(101)
  })

  it('refuses a key that another filter accepted later', () => {
    const filter = createDuplicateFilter(30_000)

    filter.importEntries([['key', 100_000]])

    expect(filter.acceptKey('key', 50_000)).toBe(false)
  })
})

describe('a duplicate filter with a maxKeyCount of 100', () => {
  it.each([
    [99, 99],
    [10_000, 200]
  ])('accepts %i keys within its window and retains %i', (keyCount, expectedCount) => {
    const filter = createDuplicateFilter(30_000, { maxKeyCount: 100 })

    for (let index = 0; index < keyCount; index++) filter.acceptKey(`key ${index}`, 0)

    expect(filter.exportEntries()).toHaveLength(expectedCount)
  })
})
