import fc from 'fast-check'

import { describeError } from './describeError'

const getScrubbedMessage = (message, privateTexts = []) => describeError(new Error(message), privateTexts).message

describe('describeError', () => {
  it.each([
    ['a callsign', 'no station Q1ABC-7 in cache', 'no station […] in cache'],
    ['a login line', 'user q1abc pass 12345 refused', 'user […] pass […] refused'],
    ['coordinates', 'invalid center 37.7749,-122.4194', 'invalid center […]'],
    ['a packet', 'cannot parse WXBOT>APRS::SMS      :meet at noon', 'cannot parse […]'],
    ['JSON', 'invalid item {"text":"meet at noon"}', 'invalid item […]'],
    ['a double-quoted value', 'cannot send "say "hi" to Ann"', 'cannot send […]'],
    ['a single-quoted value', "cannot send 'it's late'", 'cannot send […]'],
    ['a rejected value', 'text is too long, received meet at\nnoon', 'text is too long, received […]'],
    ['a callsign used as a key', "Cannot read property 'Q1ABC' of null", 'Cannot read property […] of null']
  ])('removes %s from the message', (_description, message, expected) => {
    expect(getScrubbedMessage(message)).toBe(expected)
  })

  it.each(["Cannot read property 'lat' of undefined", "Property 'store' doesn't exist"])('keeps "%s"', message => {
    expect(getScrubbedMessage(message)).toBe(message)
  })

  it('removes the longer of two overlapping private texts whole', () => {
    expect(getScrubbedMessage('sending meet at noon failed', ['meet', 'meet at noon'])).toBe('sending […] failed')
  })

  it('leaves no digit in any message', () => {
    const property = fc.property(fc.string({ maxLength: 80 }), message => {
      expect(getScrubbedMessage(message)).not.toMatch(/\d/)
    })
    fc.assert(property, { seed: 1 })
  })

  it('keeps the line and column of a frame without its directory', () => {
    const stack =
      'Error: failure\n    at sendBeacon (address at /var/Application/5F2A-77/Widepath.app/main.jsbundle:1:521)'

    expect(describeError({ message: 'failure', stack }, []).stack).toBe(
      'at sendBeacon (address at main.jsbundle:1:521)'
    )
  })

  it('omits a message line that resembles a frame from the stack', () => {
    expect(describeError(new Error('meet\n at the summit'), []).stack).not.toContain('summit')
  })

  it('truncates a long message and a deep stack', () => {
    const error = { message: 'x'.repeat(100_000), stack: `Error${'\n    at recurse (index.js:1:1)'.repeat(5000)}` }

    const { message, stack } = describeError(error, [])

    expect(message).toHaveLength(500)
    expect(stack.split('\n')).toHaveLength(40)
  })

  it.each([
    [undefined, 'undefined'],
    ['meet at noon', 'string'],
    [{ lat: 48.5 }, 'object']
  ])('reports only the type of the thrown value %j', (value, type) => {
    expect(describeError(value, [])).toEqual({ name: 'NonError', message: `thrown value of type ${type}`, stack: '' })
  })
})
