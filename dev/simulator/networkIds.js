export const SERVER_ID = 'QSIM'
export const SIMULATED_DESTINATION = 'APRS'
export const INTERNET_PATH = ['TCPIP*', 'qAC', SERVER_ID]

/** The digipeater and the two-way gateway in range of the simulated TNC. */
export const LOCAL_DIGIPEATER_ID = 'QN6DBL-3'
export const LOCAL_GATEWAY_ID = 'QE6OAK-10'
