import { buildVehicle, getPositionNorthOfCar, startTestCar, waitForCar } from '../../test/support/car'
import { OPERATOR_PROFILE } from '../../test/support/createTestStore'
import { setConnected } from '../../test/support/map/mapFixtures'

const buildVehicles = count =>
  Array.from({ length: count }, (_value, index) => buildVehicle(`Q2DEF-${index + 1}`, (index + 1) * 1000))

describe.each([
  ['android', 6],
  ['ios', 12]
])('row limit on %s', (platform, expectedRowCount) => {
  it.each(['Nearby', 'Followed'])('keeps the nearest stations in %s', async listName => {
    const stations = buildVehicles(15)
    const followedIds = stations.map(station => station.id).reverse()
    const { car } = await startTestCar({ platform, stations, followedIds })

    await car.press(listName)

    expect(car.getRowTitles()).toHaveLength(expectedRowCount)
    expect(car.getRowTitles().slice(0, 3)).toEqual(['Q2DEF-1', 'Q2DEF-2', 'Q2DEF-3'])
  })
})

describe('an open list', () => {
  it('updates the distances but keeps the order', async () => {
    const { car, reportStation } = await startTestCar({ stations: buildVehicles(2) })
    await car.press('Nearby')

    await reportStation(buildVehicle('Q2DEF-1', 3500))

    expect(car.getRows()).toEqual([
      ['Q2DEF-1', '3.5 km · heard 1 min ago · Car'],
      ['Q2DEF-2', '2 km · heard 1 min ago · Car']
    ])
  })

  it('is sorted again when it is reopened', async () => {
    const { car, reportStation } = await startTestCar({ stations: buildVehicles(2) })
    await car.press('Nearby')
    await reportStation(buildVehicle('Q2DEF-1', 3500))

    await car.press('Back')
    await car.press('Nearby')

    expect(car.getRowTitles()).toEqual(['Q2DEF-2', 'Q2DEF-1'])
  })

  it('uses no Android Auto step while the car moves', async () => {
    const { car, headUnit, driveTo } = await startTestCar({ stations: buildVehicles(2) })
    await car.press('Nearby')
    const { template } = headUnit.getState().list

    await driveTo(getPositionNorthOfCar(1500))

    expect(headUnit.getState().list.template).toBe(template)
    expect(template.stepCount).toBe(2)
  })

  it('replaces its empty state with the first station', async () => {
    const { car, reportStation } = await startTestCar()
    await car.press('Nearby')

    await reportStation(buildVehicle('Q2DEF-9', 5000))

    expect(car.getRowTitles()).toEqual(['Q2DEF-9'])
  })
})

describe('Nearby', () => {
  it('omits the station of the user', async () => {
    const stations = [buildVehicle('Q1ABC-7', 10), buildVehicle('Q2DEF-9', 5000)]
    const { car } = await startTestCar({ profile: OPERATOR_PROFILE, stations })

    await car.press('Nearby')

    expect(car.getRowTitles()).toEqual(['Q2DEF-9'])
  })

  it.each([
    ['No stations heard nearby yet', {}],
    ['No location', { permissions: { location: 'blocked' } }],
    ['No GPS signal', { position: null }]
  ])('has the empty state "%s"', async (expectedTitle, options) => {
    const { car } = await startTestCar(options)

    await car.press('Nearby')

    expect(car.getRowTitles()).toEqual([expectedTitle])
  })

  it('lists the cached stations while offline', async () => {
    const { car, services } = await startTestCar({ stations: buildVehicles(1) })
    setConnected(services, false)
    await waitForCar()

    await car.press('Nearby')

    expect(car.getRowTitles()).toEqual(['Q2DEF-1'])
  })
})

describe('Followed', () => {
  it('has an empty state', async () => {
    const { car } = await startTestCar()

    await car.press('Followed')

    expect(car.getRows()).toEqual([['No followed stations', 'Stations you follow appear here.']])
  })

  it('lists a station that has not been heard last, as a row that cannot be pressed', async () => {
    const { car, headUnit } = await startTestCar({ stations: buildVehicles(1), followedIds: ['Q3GHI', 'Q2DEF-1'] })

    await car.press('Followed')

    expect(car.getRows()[1]).toEqual(['Q3GHI', 'Not heard recently'])
    expect(headUnit.getState().list.sections.items[1].type).toBe('text')
  })

  it('shows no distance without a location permission', async () => {
    const permissions = { location: 'blocked' }
    const { car } = await startTestCar({ permissions, stations: buildVehicles(1), followedIds: ['Q2DEF-1'] })

    await car.press('Followed')

    expect(car.getRows()).toEqual([['Q2DEF-1', 'Heard 1 min ago · Car']])
  })
})
