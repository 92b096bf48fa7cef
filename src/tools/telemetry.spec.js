import { getAnalogChannels, getAnalogValue, getDigitalChannels, getFractionDigitCount } from './telemetry'

const parseBits = digits => [...digits].map(digit => digit === '1')
const FRAME = { analog: [10, null, 0, null, null], digital: parseBits('10000000') }
const ANALOG_NAMES = ['', '', '', '', '']

describe('analog channels', () => {
  it('scales a value with the quadratic equation', () => {
    expect(getAnalogValue(FRAME, { coefficients: [[2, 3, -5]] }, 0)).toBe(225)
  })

  it('has no value when the equation overflows', () => {
    expect(getAnalogValue(FRAME, { coefficients: [[1e308, 0, 0]] }, 0)).toBeNull()
  })

  it('lists the raw values of a station without a definition', () => {
    expect(getAnalogChannels(FRAME, null)).toEqual([
      { index: 0, label: null, unit: null, value: 10 },
      { index: 2, label: null, unit: null, value: 0 }
    ])
  })

  it('takes the names that a partial definition has', () => {
    expect(getAnalogChannels(FRAME, { labels: ['Battery', 'Solar', ''], units: ['V'] })).toMatchObject([
      { label: 'Battery', unit: 'V' },
      { label: null, unit: null }
    ])
  })
})

describe('digital channels', () => {
  it('lists all eight bits of a station that names none', () => {
    expect(getDigitalChannels(FRAME, null).map(channel => channel.isActive)).toEqual(parseBits('10000000'))
  })

  it('inverts a bit whose sense is 0', () => {
    const channels = getDigitalChannels(FRAME, { bitSense: parseBits('00111111') })

    expect(channels.map(channel => channel.isActive)).toEqual(parseBits('01000000'))
  })

  it('omits the unnamed inactive bits of a station that names some', () => {
    const definition = { labels: [...ANALOG_NAMES, '', 'Door'], units: [...ANALOG_NAMES, '', 'open'] }

    expect(getDigitalChannels(FRAME, definition)).toEqual([
      { index: 0, label: null, unit: null, isActive: true },
      { index: 1, label: 'Door', unit: 'open', isActive: false }
    ])
  })

  it('lists nothing for a frame without bits', () => {
    expect(getDigitalChannels({ ...FRAME, digital: null }, null)).toEqual([])
  })
})

describe('getFractionDigitCount', () => {
  it.each([
    [120, 0],
    [13.700000000000001, 1],
    [-4.52, 2],
    [3.14159, 3]
  ])('shows %d with %d digits', (value, expectedCount) => {
    expect(getFractionDigitCount(value)).toBe(expectedCount)
  })
})
