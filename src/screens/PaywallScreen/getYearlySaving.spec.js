import { getYearlySaving } from './getYearlySaving'

const buildPlans = (monthlyPrice, yearlyPrice, currencyCode) => [
  { id: 'monthly', price: monthlyPrice, currencyCode },
  { id: 'yearly', price: yearlyPrice, currencyCode }
]

describe('getYearlySaving', () => {
  it.each([
    ['en', buildPlans(2.99, 19.99, 'USD'), { monthlyPrice: '$1.67', savingPercent: 44 }],
    ['de', buildPlans(2.99, 29.99, 'EUR'), { monthlyPrice: '2,50\u00a0€', savingPercent: 16 }],
    ['en', buildPlans(500, 4800, 'JPY'), { monthlyPrice: '¥400', savingPercent: 20 }]
  ])('formats the saving in %s for %j', (language, plans, expected) => {
    expect(getYearlySaving(plans, language)).toEqual(expected)
  })

  it('returns null when the yearly plan costs as much as twelve months', () => {
    expect(getYearlySaving(buildPlans(2, 24, 'USD'), 'en')).toBeNull()
  })

  it('returns null when the store sells only the yearly plan', () => {
    expect(getYearlySaving([{ id: 'yearly', price: 19.99, currencyCode: 'USD' }], 'en')).toBeNull()
  })
})
