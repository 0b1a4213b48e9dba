import {createCipheriv} from 'node:crypto';

import {concatBytes} from '@noble/hashes/utils';
import fc from 'fast-check';
import {range, sum} from 'lodash';

import {createDecoder} from '@/model/sensor/createDecoder';
import {PROFILE_IDS, PROFILES} from '@/model/sensor/profiles';
import {
  asciiBytes,
  dualemAux,
  dualemReading,
  garble,
  mk2Record,
  olderRecord,
  sentence,
} from '@/simulator/wire';
import {inChunks, listenTo} from '@testing/decoding';

const em38 = (name, form, encode) => ({name, form, encode, profileId: 'em38'});

const EM38_SOURCES = [
  em38('an MK2', 'mk2', cond =>
    mk2Record({cond, cond05: cond / 2, inphase: 1.2}),
  ),
  em38('an MK2-1', 'mk2_1', cond => mk2Record({cond, oneCoil: true})),
  em38('text', 'text', cond => asciiBytes(`${cond.toFixed(1)}\r`)),
  em38('text with in-phase', 'text', cond =>
    asciiBytes(`${cond.toFixed(1)},1.25\r\n`),
  ),
  em38('an older EM38', 'older', cond => olderRecord(0xa7, [cond * -8])),
  em38('an EM38-DD', 'older', cond =>
    olderRecord(0xa7, [cond * -8, cond * -6]),
  ),
];

const SOURCES = [
  ...EM38_SOURCES,
  {
    name: 'a DualEM',
    form: 'dualem',
    profileId: 'dualem1s',
    encode: hcp => concatBytes(dualemReading({hcp}), dualemAux()),
  },
];

const GPS = {
  name: 'a GPS',
  encode: altitude =>
    sentence(
      `GPGGA,015807.00,2726.53758,S,15126.05255,E,1,08,1.0,${altitude.toFixed(1)},M,39.5,M,,`,
    ),
};

const options = {mode: () => 'vertical', factors: () => ({a7: -0.125})};
const conductivities = heard => heard.records.map(({values}) => values[0]);

/** A stream is joined late, which costs a text stream its first line. */
const opening = ({encode}) => encode(5).subarray(-2);
const survey = (source, conds) => [
  source.form === 'text' ? source.encode(5) : opening(source),
  ...conds.map(source.encode),
];

describe.each(EM38_SOURCES)('$name', source => {
  test('is recognised by three records in a row, which are then released', () => {
    const heard = listenTo('em38', options)
      .send(survey(source, [10, 20]))
      .wait(1000);
    expect(heard.decoder.form).toBeUndefined();
    expect(heard.transcript()).toEqual([]);

    heard.send([source.encode(30)]).wait();
    expect(heard.decoder.form).toBe(source.form);
    expect(heard.transcript().map(({at, values}) => [at, values[0]])).toEqual([
      [100, 10],
      [150, 20],
      [1200, 30],
    ]);
  });

  test('is not recognised by pairs of records between damage or cuts', () => {
    const heard = listenTo('em38', options);
    for (let round = 0; round < 3; round++) {
      heard
        .send(
          [
            ...survey(source, [10, 20]),
            asciiBytes('?\r'),
            ...survey(source, [10, 20]),
          ],
          190,
        )
        .cut();
    }

    expect(heard.decoder.form).toBeUndefined();
    expect(heard.records).toEqual([]);
  });

  test('stays recognised through a cut', () => {
    const heard = listenTo('em38', options)
      .send(survey(source, [10, 20, 30]))
      .cut()
      .send(survey(source, [40]))
      .wait();

    expect(conductivities(heard)).toEqual([10, 20, 30, 40]);
    expect(heard.damage).toEqual([]);
  });

  test('once recognised, gives no record from any other form', () => {
    const heard = listenTo('em38', options)
      .send(survey(source, [10, 20, 30]))
      .wait();
    for (const other of [...SOURCES, GPS].filter(
      ({form}) => form !== source.form,
    )) {
      heard.cut().send(range(40, 400).map(other.encode));
    }

    expect(conductivities(heard)).toEqual([10, 20, 30]);
    expect(heard.decoder.form).toBe(source.form);
  });
});

describe.each([...SOURCES, GPS])('$name', source => {
  // Steady ground repeats a record, which is the likeliest way to three in a row.
  const bursts = range(-20, 400, 1.3).map(source.encode);
  const formHeard = (profileId, chunks) =>
    listenTo(profileId).send(
      chunks.flatMap(chunk => Array(5).fill(chunk)),
      100,
    ).decoder.form;

  test('is recognised only as itself', () => {
    expect(PROFILE_IDS.map(id => formHeard(id, bursts))).toEqual(
      PROFILE_IDS.map(id =>
        id === source.profileId ? source.form : undefined,
      ),
    );
  });

  test.each([4800, 9600, 19200, 38400, 115200])(
    'sent at %i baud is recognised at no other rate',
    sentBaud => {
      const forms = PROFILE_IDS.flatMap(id =>
        PROFILES[id].bauds
          .filter(baud => baud !== sentBaud)
          .map(baud =>
            formHeard(
              id,
              bursts.map(burst => garble(burst, sentBaud, baud)),
            ),
          ),
      );

      expect(new Set(forms)).toEqual(new Set([undefined]));
    },
  );
});

describe.each(SOURCES)('$name', source => {
  const {profileId} = source;

  test('gives the same frames, damage included, however it is chunked and polled', () => {
    const noise = fc.oneof(
      fc.uint8Array({maxLength: 200, size: 'max'}),
      fc.array(fc.constantFrom(...asciiBytes('Tt\x06\xff\r\n$*7'))),
      fc.constantFrom(...SOURCES).map(other => other.encode(99)),
    );
    const edit = fc.option(fc.tuple(fc.nat(16), fc.nat(16), noise), {freq: 2});
    const arrival = fc.record({
      edit,
      count: fc.integer({min: 1, max: 5}),
      gapMs: fc.constantFrom(0, 50, 190),
    });

    fc.assert(
      fc.property(
        fc.array(arrival, {minLength: 4}),
        fc.array(fc.integer({min: 1, max: 20}), {minLength: 1}),
        (arrivals, sizes) => {
          const whole = listenTo(profileId, options);
          const pieces = listenTo(profileId, options);
          for (const {edit, count, gapMs} of arrivals) {
            const bytes = range(count).flatMap(cond => [
              ...source.encode(cond),
            ]);
            if (edit) bytes.splice(edit[0], edit[1], ...edit[2]);
            whole.send([Uint8Array.from(bytes)], gapMs);
            pieces
              .wait(gapMs * 0.6)
              .wait(gapMs * 0.4)
              .send(inChunks(Uint8Array.from(bytes), sizes), 0);
          }

          const frames = whole.cut().transcript();
          expect(pieces.cut().transcript()).toEqual(frames);
          expect(frames).toEqual(frames.toSorted((a, b) => a.at - b.at));
        },
      ),
      {seed: 3, numRuns: 150},
    );
  });

  test('leaves each chunk as it was, and its raw lines outlive the chunk', () => {
    const stream = concatBytes(...survey(source, range(0, 1000, 0.5)));
    const reused = new Uint8Array(61);
    const heard = listenTo(profileId, options);
    const afterPush = inChunks(stream, [reused.length]).map(chunk => {
      reused.set(chunk);
      heard.send([reused.subarray(0, chunk.length)], 0);
      return reused.slice(0, chunk.length);
    });

    expect(concatBytes(...afterPush).join()).toBe(stream.join());
    expect(heard.cut().records).toHaveLength(2000);
    expect(heard.transcript()).toEqual(
      listenTo(profileId, options).send([stream], 0).cut().transcript(),
    );
  });
});

describe('10 MB of', () => {
  const TEN_MB = 10_000_000;

  const randomBytes = seed =>
    createCipheriv(
      'aes-128-ctr',
      Buffer.alloc(16, seed),
      Buffer.alloc(16),
    ).update(Buffer.alloc(TEN_MB));

  /** Roughly the bytes that can be reached from a value. */
  const sizeOf = (value, seen = new Set()) => {
    if (typeof value === 'string') return value.length;
    if (!value || typeof value !== 'object' || seen.has(value)) return 8;
    seen.add(value);
    return ArrayBuffer.isView(value)
      ? value.buffer.byteLength
      : sum(Object.values(value).map(each => sizeOf(each, seen)));
  };

  describe.each([
    ...[1, 2, 3].map(seed => [
      `random bytes from seed ${seed}`,
      () => randomBytes(seed),
    ]),
    ['one endless number', () => Buffer.alloc(TEN_MB, '1')],
    [
      'sentence openings with no ending',
      () => Buffer.alloc(TEN_MB, '$PDLM1,T\x06'),
    ],
  ])('%s', (_noise, makeNoise) => {
    test.each([
      ...PROFILE_IDS.map(profileId => ({
        name: `nothing on ${profileId}`,
        profileId,
      })),
      ...SOURCES,
    ])('after $name is only damage, in bounded memory', source => {
      const counts = {record: 0, sentence: 0, damage: 0};
      const decoder = createDecoder(
        {...options, profileId: source.profileId},
        {
          record: () => counts.record++,
          sentence: () => counts.sentence++,
          damage: () => counts.damage++,
        },
      );
      if (source.form)
        decoder.push(concatBytes(...survey(source, [10, 20, 30])), 0);
      decoder.idle(1000);
      const before = {...counts};

      inChunks(makeNoise(), [64, 1000]).forEach((chunk, index) =>
        decoder.push(chunk, 1000 + (index >> 1) * 150),
      );

      expect(decoder.form).toBe(source.form);
      expect({...counts, damage: 0}).toEqual(before);
      expect(counts.damage).toBeGreaterThan(TEN_MB / 130);
      expect(sizeOf(decoder)).toBeLessThan(50_000);
    });
  });
});
