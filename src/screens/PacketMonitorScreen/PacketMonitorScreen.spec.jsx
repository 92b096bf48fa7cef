import { act, screen } from '@testing-library/react-native'

import { connectFakeTnc } from '../../../dev/fakes/connectFakeTnc'
import { renderApp } from '../../../test/support/renderApp'
import { transmitLine } from '../../store/tnc'

const ROUTE = { name: 'PacketMonitor' }

const getButton = name => screen.getByRole('button', { name })

async function renderMonitorWithPackets() {
  const app = await renderApp({
    route: ROUTE,
    async arrange({ store, services }) {
      await connectFakeTnc(store)
      services.tnc.receiveLine('Q2DEF>APRS,WIDE1-1:>first')
      await store.dispatch(transmitLine('Q1ABC-7>APZWDP:>second'))
    }
  })
  return {
    user: app.user,
    copyText: jest.spyOn(app.services.device, 'copyText'),
    receiveLine: line => act(async () => app.services.tnc.receiveLine(line))
  }
}

describe('PacketMonitorScreen', () => {
  it('labels received and transmitted packets', async () => {
    await renderMonitorWithPackets()

    expect(getButton('In')).toHaveTextContent(/>first/)
    expect(getButton('Out')).toHaveTextContent(/>second/)
  })

  it('shows control characters in hexadecimal', async () => {
    const { receiveLine } = await renderMonitorWithPackets()

    await receiveLine('Q2DEF>APRS:>a\u001c\u0000b')

    expect(screen.getByText('>a<0x1c><0x00>b')).toBeOnTheScreen()
  })

  it('counts new packets without listing them while paused', async () => {
    const { user, receiveLine } = await renderMonitorWithPackets()
    await user.press(getButton('Pause'))

    await receiveLine('Q2DEF>APRS:>third')

    expect(screen.getByText('Paused · 1 new packet')).toBeOnTheScreen()
    expect(screen.queryByText('>third')).not.toBeOnTheScreen()
  })

  it('lists the packets of the pause after Resume', async () => {
    const { user, receiveLine } = await renderMonitorWithPackets()
    await user.press(getButton('Pause'))
    await receiveLine('Q2DEF>APRS:>third')

    await user.press(getButton('Resume'))

    expect(screen.getByText('>third')).toBeOnTheScreen()
  })

  it('copies the pressed packet', async () => {
    const { user, copyText } = await renderMonitorWithPackets()

    await user.press(getButton('>first'))

    expect(copyText).toHaveBeenCalledWith('Q2DEF>APRS,WIDE1-1:>first')
  })

  it('copies all packets in chronological order', async () => {
    const { user, copyText } = await renderMonitorWithPackets()

    await user.press(getButton('Copy all packets'))

    expect(copyText).toHaveBeenCalledWith(
      '2027-01-08T12:00:00.000Z RX Q2DEF>APRS,WIDE1-1:>first\n2027-01-08T12:00:00.000Z TX Q1ABC-7>APZWDP:>second'
    )
  })

  it('leads to the Radio screen while no TNC is connected', async () => {
    const { user } = await renderApp({ route: ROUTE })

    await user.press(getButton('Connect a TNC'))

    expect(screen.getByRole('heading', { name: 'Connect a TNC' })).toBeOnTheScreen()
  })
})
