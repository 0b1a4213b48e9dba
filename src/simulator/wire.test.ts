import {asciiBytes, dualemReading, garble, mk2Record} from '@/simulator/wire';

test('a UART at the right rate reads every byte', () => {
  const bytes = Uint8Array.from({length: 256}, (_, byte) => byte);

  expect(garble(bytes, 9600, 9600)).toEqual(bytes);
});

test('at twice the rate it reads each bit twice', () => {
  // T is 0 00101010 1 on the wire: 0 00000110 0, then from the next falling edge, 0 01100111 1.
  expect(garble(asciiBytes('T'), 9600, 19200)).toEqual(
    Uint8Array.of(0x60, 0xe6),
  );
});

test('at half the rate it reads every other bit of two bytes as one', () => {
  expect(garble(Uint8Array.of(0x00, 0xff), 19200, 9600)).toEqual(
    Uint8Array.of(0xf8),
  );
});

test('a burst yields no more bytes than fit its time on the wire', () => {
  const burst = dualemReading({hcp: 42});
  const {length} = garble(burst, 115200, 9600);

  expect(length).toBeGreaterThan(0);
  expect(length).toBeLessThanOrEqual(Math.ceil(burst.length / 12));
});

test('an MK2 channel stops at its ends', () => {
  expect([...mk2Record({cond05: -2000, cond: 2000}).subarray(2, 8)]).toEqual([
    0, 0, 0x80, 0, 0xff, 0xff,
  ]);
});
