import { computePasscode } from '@widepath/aprs'

/** An invented operator whose passcode the simulator and the emulated functions accept. */
export const TEST_LOGIN = { callsign: 'QA6XYZ', ssid: 7, passcode: computePasscode('QA6XYZ') }
