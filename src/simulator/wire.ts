// What instruments put on the wire. It shares nothing with the decoders, so that each checks the other.

export type Mk2Reading = {
  cond: number;
  inphase?: number;
  cond05?: number;
  inphase05?: number;
  tempC?: number;
  tempC05?: number;
  mode?: 'vertical' | 'horizontal';
  marker?: boolean;
  /** An MK2-1, which has no 0.5 m coil. */
  oneCoil?: boolean;
};

export type DualemReading = {
  hcp: number;
  hcpInphase?: number;
  prp?: number;
  prpInphase?: number;
};

export type DualemAux = {
  volts?: number;
  tempC?: number;
  pitch?: number;
  roll?: number;
};

export const asciiBytes = (text: string): Uint8Array =>
  new Uint8Array(text.length).map((_, index) => text.charCodeAt(index));

/** A value beyond the encoding's range saturates, as the instrument's would. */
export const mk2Record = ({
  cond,
  inphase = 0,
  cond05 = 0,
  inphase05 = 0,
  tempC = 25,
  tempC05 = tempC,
  mode = 'vertical',
  marker = false,
  oneCoil = false,
}: Mk2Reading): Uint8Array => {
  const record = new Uint8Array(16).fill(0xff);
  record[0] = (oneCoil ? 't' : 'T').charCodeAt(0);
  record[1] = (mode === 'vertical' ? 4 : 0) + (marker ? 0 : 2);
  [
    ...[cond05, inphase05 / 0.00720475, cond, inphase / 0.028819].map(
      value => value * 25.6 + 32768,
    ),
    ...[tempC, tempC05].map(value => (value + 50) * 3.103),
  ].forEach((counts, channel) => {
    const word = Math.min(65535, Math.max(0, Math.round(counts)));
    record[2 + channel * 2] = word >> 8;
    record[3 + channel * 2] = word & 0xff;
  });
  return record;
};

const signed = (value: number, decimals: number, width = 0) =>
  (value < 0 ? '-' : '+') +
  Math.abs(value).toFixed(decimals).padStart(width, '0');

/** One count for an older EM38, two for an EM38B or EM38-DD. */
export const olderRecord = (flag: number, counts: number[]) =>
  asciiBytes(
    `T${String.fromCharCode(flag)}${counts.map(count => signed(count, 0, 4)).join('')}\r`,
  );

export const sentence = (body: string) => {
  const sum = asciiBytes(body).reduce((total, byte) => total ^ byte, 0);
  const checksum = sum.toString(16).toUpperCase().padStart(2, '0');
  return asciiBytes(`$${body}*${checksum}\r\n`);
};

/** The sensor's clock stands at noon, since nothing reads it. */
export const dualemReading = ({
  hcp,
  hcpInphase = 0,
  prp = 0,
  prpInphase = 0,
}: DualemReading) =>
  sentence(
    `PDLM1,120000.000,${signed(hcp, 1)},${signed(hcpInphase, 2)},${signed(prp, 1)},${signed(prpInphase, 2)}`,
  );

export const dualemAux = ({
  volts = 12.6,
  tempC = 25,
  pitch = 0,
  roll = 0,
}: DualemAux = {}) =>
  sentence(
    `PDLMA,${signed(volts, 2)},${signed(tempC, 1)},${signed(pitch, 1)},${signed(roll, 1)}`,
  );

/** 8N1: a low start bit, eight data bits with the lowest first, and a high stop bit. */
const FRAME_BITS = 10;

/** The line's level during one bit of a burst. It idles high before and after. */
const levelAt = (bytes: Uint8Array, bit: number) => {
  const byte = bytes[Math.floor(bit / FRAME_BITS)];
  return byte === undefined
    ? 1
    : ((0x200 | (byte << 1)) >> (bit % FRAME_BITS)) & 1;
};

/**
 * What a UART at `readBaud` makes of one burst sent at `sentBaud`. It waits for
 * a falling edge, samples the middle of each of its own bits, and delivers the
 * byte even when the stop bit is wrong, as USB adapters do.
 */
export const garble = (
  bytes: Uint8Array,
  sentBaud: number,
  readBaud: number,
): Uint8Array => {
  const middleOf = (readBit: number) =>
    Math.floor(((readBit + 0.5) * sentBaud) / readBaud);
  const received: number[] = [];

  for (let bit = 0; bit < bytes.length * FRAME_BITS; bit++) {
    if (levelAt(bytes, bit) >= levelAt(bytes, bit - 1)) continue;
    const isFalseStart = levelAt(bytes, bit + middleOf(0)) === 1;
    if (isFalseStart) {
      bit += middleOf(0);
      continue;
    }
    let byte = 0;
    for (let place = 0; place < 8; place++) {
      byte |= levelAt(bytes, bit + middleOf(place + 1)) << place;
    }
    received.push(byte);
    bit += middleOf(FRAME_BITS - 1);
  }
  return Uint8Array.from(received);
};
