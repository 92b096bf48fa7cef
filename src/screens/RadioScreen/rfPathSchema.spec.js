import * as v from 'valibot'

import { RF_PATH_SCHEMA } from './rfPathSchema'

const getErrorCode = path => v.safeParse(RF_PATH_SCHEMA, { path }).issues[0].message

describe('RF_PATH_SCHEMA', () => {
  it.each([
    'WIDE1-1,WIDE2-1',
    ' wide1-1, wide2-1, ',
    'wide1-1 wide2-1',
    'Wide 1-1; Wide 2 - 1',
    'via WIDE1–1,WIDE2–1',
    'wıde1-1,WİDE2-1',
    'ＷＩＤＥ１－１、ＷＩＤＥ２ー１'
  ])('reads %j as WIDE1-1,WIDE2-1', path => {
    expect(v.parse(RF_PATH_SCHEMA, { path }).path).toEqual(['WIDE1-1', 'WIDE2-1'])
  })

  it('reads blank text as the direct path', () => {
    expect(v.parse(RF_PATH_SCHEMA, { path: ' ' }).path).toEqual([])
  })

  it('drops the SSID 0', () => {
    expect(v.parse(RF_PATH_SCHEMA, { path: 'q3dig-0' }).path).toEqual(['Q3DIG'])
  })

  it.each(['WIDE2-16', 'Q1ABCDE', 'WIDE1-1*', 'WIDE1-', 'WIDE1-1:hi', 'ÜBER'])('refuses the digipeater %j', path => {
    expect(getErrorCode(path)).toBe('digipeaterInvalid')
  })

  it('refuses nine digipeaters', () => {
    expect(getErrorCode('Q1,Q2,Q3,Q4,Q5,Q6,Q7,Q8,Q9')).toBe('tooManyDigipeaters')
  })
})
