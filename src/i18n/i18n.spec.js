describe('i18n on an engine without Intl.PluralRules, such as Hermes', () => {
  const NativePluralRules = Intl.PluralRules
  let i18n

  beforeAll(() => {
    delete Intl.PluralRules
    jest.isolateModules(() => {
      i18n = require('./i18n').i18n
    })
  })

  afterAll(() => {
    Intl.PluralRules = NativePluralRules
  })

  it.each([
    ['ru', 1, '1 станция'],
    ['ru', 2, '2 станции'],
    ['ru', 5, '5 станций'],
    ['ru', 11, '11 станций'],
    ['ru', 21, '21 станция'],
    ['ru', 22, '22 станции'],
    ['en', 0, '0 stations'],
    ['fr', 0, '0 station'],
    ['ja', 1, '1局']
  ])('in %s formats a count of %i as %s', (language, count, expectedText) => {
    expect(i18n.t('lists.stationCount', { lng: language, count })).toBe(expectedText)
  })
})
