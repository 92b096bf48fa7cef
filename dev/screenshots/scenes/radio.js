import { disconnectTnc, setAutoConnect, transmitLine } from '../../../src/store/tnc'
import { connectFakeTnc, TCP_TNC_CONFIG } from '../../fakes/connectFakeTnc'
import { OPERATOR_PROFILE } from '../../preview/phone/presets'

const RADIO_SCENE = {
  route: { name: 'Radio' },
  stations: 'none',
  profile: { ...OPERATOR_PROFILE, transmitVia: 'both' }
}
const MONITOR_SCENE = { ...RADIO_SCENE, route: { name: 'PacketMonitor' } }

const BEACON_PAYLOAD = '=3755.43N/12235.78W[/A=002571On Mt Tamalpais'
const BEACON_LINE = `QA6XYZ-7>APZWDP,WIDE1-1,WIDE2-1:${BEACON_PAYLOAD}`

async function exchangePackets({ store, services: { tnc } }) {
  await connectFakeTnc(store)
  tnc.receiveLine('QN6DBL-3>APRS,WIDE2-1:!3752.90N/12154.85W#Mt Diablo digipeater')
  tnc.receiveLine('QK6HAB-11>APRS:T#214,187,042,113,000,009,10000000')
  tnc.receiveLine('QW6FOG-13>APRS,QN6DBL-3*,WIDE2-1:!3745.60N/12230.40W_270/012g019t054h88b10162')
  await store.dispatch(transmitLine(BEACON_LINE))
  tnc.receiveLine(`QA6XYZ-7>APZWDP,QN6DBL-3*,WIDE2-1:${BEACON_PAYLOAD}`)
  tnc.receiveLine('QK6TRV-9>S7TX2V,WIDE1-1,WIDE2-1:`2,\u001cl"O>/146.520 MHz')
  await store.dispatch(transmitLine('QA6XYZ-7>APZWDP,WIDE1-1,WIDE2-1::QK6TRV-9 :Park at the lower lot{12'))
  tnc.receiveLine('QK6TRV-9>APRS,QN6DBL-3*::QA6XYZ-7 :ack12')
}

const configureTnc = settings => services => Object.assign(services.tnc, settings)
const connectBle = ({ store }) => connectFakeTnc(store)
const connectTcp = ({ store }) => connectFakeTnc(store, TCP_TNC_CONFIG)

const RADIO_STATES = [
  { name: 'permissionNeeded', permissions: { bluetooth: 'requestable' } },
  { name: 'scanning', configure: configureTnc({ nearbyDevices: [] }) },
  { name: 'devicesFound' },
  {
    name: 'nothingFound',
    configure: configureTnc({ nearbyDevices: [] }),
    act: ({ waitForText }) => waitForText('radio.scan.emptyTitle')
  },
  { name: 'bluetoothOff', configure: services => services.tnc.setBluetoothOn(false) },
  { name: 'networkForm', act: ({ tap }) => tap('radio.picker.kinds.tcp') },
  {
    name: 'networkFormInvalid',
    async act({ tap, typeText }) {
      await tap('radio.picker.kinds.tcp')
      await typeText('radio.tcp.host', '192.168.1')
      await typeText('radio.tcp.port', '80010')
      await tap('radio.link.connect')
    }
  },
  { name: 'connecting', configure: configureTnc({ isResponding: false }), arrange: connectBle },
  { name: 'connected', arrange: exchangePackets },
  { name: 'connectedReceiveOnly', profile: OPERATOR_PROFILE, arrange: connectTcp },
  {
    name: 'linkLost',
    async arrange(controls) {
      await exchangePackets(controls)
      controls.services.tnc.connectErrorCode = 'linkLost'
      controls.services.tnc.dropLink()
    }
  },
  {
    name: 'pairingRequired',
    configure: configureTnc({ writeErrorCode: 'pairingRequired' }),
    async arrange({ store }) {
      await connectFakeTnc(store)
      await Promise.allSettled([store.dispatch(transmitLine(BEACON_LINE))])
    }
  },
  {
    name: 'connectionRefused',
    configure: configureTnc({ connectErrorCode: 'connectionRefused' }),
    arrange: connectTcp
  },
  { name: 'hostUnreachable', configure: configureTnc({ connectErrorCode: 'hostUnreachable' }), arrange: connectTcp },
  { name: 'permissionRevoked', permissions: { bluetooth: 'blocked' }, arrange: connectBle },
  {
    name: 'disconnected',
    async arrange({ store }) {
      await connectFakeTnc(store)
      store.dispatch(setAutoConnect(false))
      store.dispatch(disconnectTnc())
    }
  },
  {
    name: 'backgroundRefused',
    configure: services => Object.assign(services.background, { isStartRefused: true }),
    arrange: connectBle
  },
  {
    name: 'changeAddress',
    arrange: connectTcp,
    async act({ tap, scrollTo }) {
      await tap('radio.change.tcp')
      await scrollTo('radio.path.title')
    }
  },
  { name: 'forget', arrange: connectBle, act: ({ tap }) => tap('radio.forget.action') },
  { name: 'pathPresets', act: ({ tap }) => tap('radio.path.title') },
  {
    name: 'customPathInvalid',
    async act({ tap, typeText }) {
      await tap('radio.path.title')
      await tap('radio.path.custom')
      await typeText('radio.path.label', 'wide1-1, wide2-22')
      await tap('common.save')
    }
  }
]

const MONITOR_STATES = [
  { name: 'monitor', arrange: exchangePackets },
  {
    name: 'monitorPaused',
    arrange: exchangePackets,
    async act({ tap, services }) {
      await tap('monitor.pause')
      services.tnc.receiveLine('QK6TRV-9>APRS:>At the trailhead')
    }
  },
  { name: 'monitorListening', arrange: connectBle },
  { name: 'monitorDisconnected' }
]

export const scenes = [
  ...RADIO_STATES.map(state => ({ ...RADIO_SCENE, ...state })),
  ...MONITOR_STATES.map(state => ({ ...MONITOR_SCENE, ...state }))
]
