import {FieldScanner} from '@/model/sensor/bytes/FieldScanner';
import type {Span} from '@/model/sensor/bytes/frames';
import {CHECKSUM_BYTES} from '@/model/sensor/dualem/nmea';

export type FourValues = [number, number, number, number];

const NAME_BYTES = '$PDLM1'.length;

const MAX_CONDUCTIVITY = 3000;
const MAX_INPHASE = 300;

// The maker gives no ranges for these, so they bound only what is possible.
const MAX_VOLTS = 100;
const MAX_TEMP_C = 150;
const MAX_DEGREES = 360;

const scanFields = ({bytes, start, end}: Span) =>
  new FieldScanner(bytes, start + NAME_BYTES, end - CHECKSUM_BYTES);

/** The next field, or NaN unless it is a number within `limit` of zero. */
const readField = (fields: FieldScanner, limit: number) => {
  if (!fields.skipComma()) return NaN;
  const value = fields.readNumber(fields.readSign());
  // Twin digits cancel in the checksum, so `+11.0` can arrive as `+.0`.
  return fields.wholeDigits > 0 && value >= -limit && value <= limit
    ? value
    : NaN;
};

const readLastFour = (
  fields: FieldScanner,
  limits: FourValues,
): FourValues | undefined => {
  const values: FourValues = [NaN, NaN, NaN, NaN];
  for (let index = 0; index < values.length; index++) {
    const value = readField(fields, limits[index]!);
    if (Number.isNaN(value)) return undefined;
    values[index] = value;
  }
  return fields.isDone() ? values : undefined;
};

const CHANNEL_LIMITS: FourValues = [
  MAX_CONDUCTIVITY,
  MAX_INPHASE,
  MAX_CONDUCTIVITY,
  MAX_INPHASE,
];
const AUX_LIMITS: FourValues = [
  MAX_VOLTS,
  MAX_TEMP_C,
  MAX_DEGREES,
  MAX_DEGREES,
];

/** HCP, its in-phase, PRP and its in-phase, from `$PDLM1`. The sensor's time is not used. */
export const readChannels = (sentence: Span) => {
  const fields = scanFields(sentence);
  return readField(fields, Infinity) >= 0
    ? readLastFour(fields, CHANNEL_LIMITS)
    : undefined;
};

/** Volts, temperature, pitch and roll, from `$PDLMA`. */
export const readAux = (sentence: Span) =>
  readLastFour(scanFields(sentence), AUX_LIMITS);
