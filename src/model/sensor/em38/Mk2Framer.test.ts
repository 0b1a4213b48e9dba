import {bytesToHex, hexToBytes} from '@noble/hashes/utils';
import {range} from 'lodash';

import {mk2Record} from '@/simulator/wire';
import {listenTo} from '@testing/decoding';

const recordsOf = (...conds) => conds.map(cond => mk2Record({cond}));
const recognised = () =>
  listenTo('em38')
    .send(recordsOf(10, 20, 30))
    .wait();

test('a record is released by the first byte of the next, and keeps its own time', () => {
  const {decoder, records} = recognised();
  decoder.push(mk2Record({cond: 40}), 1000);
  expect(records).toHaveLength(3);

  decoder.push(Uint8Array.of(0x54), 1050);
  expect(records[3].at).toBe(1000);
});

test('a record is released by 100 ms of silence, which an empty chunk does not break', () => {
  const {decoder, records} = recognised();
  decoder.push(mk2Record({cond: 40}), 1000);
  decoder.push(new Uint8Array(), 1099);
  expect(records).toHaveLength(3);

  decoder.idle(1100);
  expect(records[3].at).toBe(1000);
});

test('a record whose second half is held up is still read', () => {
  const record = mk2Record({cond: 40});
  const heard = recognised()
    .send([record.subarray(0, 7), record.subarray(7)], 900)
    .wait();

  expect(heard.column('condVert')).toEqual([10, 20, 30, 40]);
  expect(heard.damage).toEqual([]);
});

test('a cut releases a complete record and never joins the pieces either side', () => {
  const [whole, before, after, next] = recordsOf(40, 50, 60, 70);
  const heard = recognised().send([whole]).cut();
  expect(heard.column('condVert')).toEqual([10, 20, 30, 40]);

  heard
    .send([before.subarray(0, 7)])
    .cut()
    .send([after.subarray(7), next])
    .wait();
  expect(heard.column('condVert')).toEqual([10, 20, 30, 40, 70]);
  expect(heard.damage).toEqual([]);
});

test.each(range(1, 16))(
  'joining %i bytes into a record is not damage',
  late => {
    const fullOfLineEndings = hexToBytes('5406900d840a950d840a010a010dffff');
    const heard = listenTo('em38')
      .send([fullOfLineEndings.subarray(late), ...recordsOf(10, 20, 30)])
      .wait();

    expect(heard.column('condVert')).toEqual([10, 20, 30]);
    expect(heard.damage).toEqual([]);
  },
);

test.each([
  ['opening', () => listenTo('em38')],
  ['a cut', () => recognised().cut()],
])('more than a partial record after %s is damage', (_when, open) => {
  const noise = new Uint8Array(16).fill(0x99);
  const heard = open()
    .send([noise, ...recordsOf(40, 50, 60)])
    .wait();

  expect(heard.damagedLines()).toEqual([bytesToHex(noise)]);
});

test('the stray byte that would turn 210.5 into 1,065.8 at 32.2 °C is one frame of damage', () => {
  const damaged = '540690008784ea950d84cb00ff00ffffff';
  const heard = recognised()
    .send([hexToBytes(damaged), mk2Record({cond: 40})])
    .wait();

  expect(heard.column('condVert')).toEqual([10, 20, 30, 40]);
  expect(heard.damagedLines()).toEqual([damaged]);
});

test('stray bytes are shown as hex even where they are printable', () => {
  expect(
    recognised()
      .send([Uint8Array.of(0x31, 0x32)])
      .wait()
      .damagedLines(),
  ).toEqual(['3132']);
});
