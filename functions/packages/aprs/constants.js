/** The destination address that identifies Widepath. `APZ…` is the experimental range. */
export const TOCALL = 'APZWDP'

/** The AX.25 limit of an information field. */
export const MAX_PAYLOAD_BYTES = 256
/** The AX.25 limit of a path. */
export const MAX_DIGIPEATER_COUNT = 8
/** Measured in code points. */
export const MAX_MESSAGE_LENGTH = 67
/** The width of a message addressee and of an object name. */
export const NAME_FIELD_WIDTH = 9
export const ANALOG_CHANNEL_COUNT = 5
export const DIGITAL_CHANNEL_COUNT = 8
/** The identifiers of the two symbol tables. Only symbols of the alternate table can carry an overlay. */
export const PRIMARY_TABLE = '/'
export const ALTERNATE_TABLE = '\\'
/** After this symbol code, the course and speed field holds the wind. */
export const WEATHER_SYMBOL_CODE = '_'

export const CENTIMINUTES_PER_DEGREE = 6000
/** The size of a position's cell in hundredths of an arcminute, indexed by ambiguityDigitCount. */
export const AMBIGUITY_CELL_CENTIMINUTES = [1, 10, 100, 1000, 6000]

export const KMH_PER_KNOT = 1.852
export const KMH_PER_MPH = 1.609344
export const METERS_PER_FOOT = 0.3048
export const MM_PER_HUNDREDTH_INCH = 0.254
