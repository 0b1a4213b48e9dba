// Writes the app's tones: node scripts/run.js scripts/makeSounds.ts
import fs from 'node:fs';

import type {Tone} from '@/model/alert/alertTypes';

const SAMPLE_HZ = 11_025;
const FADE_SAMPLES = 60;

type Note = [hertz: number, ms: number];

/** High notes carry over an engine. Each has its own contour, to be told apart by ear. */
const TUNES: Record<Tone, Note[]> = {
  alarm: [1, 2, 3].flatMap((): Note[] => [
    [1900, 190],
    [1400, 190],
  ]),
  resumed: [
    [1047, 130],
    [1319, 130],
    [1568, 130],
    [2093, 240],
  ],
  prompt: [
    [1568, 260],
    [0, 140],
    [1568, 260],
    [0, 140],
    [1568, 260],
  ],
  notice: [
    [1760, 180],
    [1319, 320],
  ],
  saved: [
    [1568, 70],
    [2093, 120],
  ],
  refused: [
    [440, 220],
    [0, 60],
    [330, 340],
  ],
};

const samplesOf = ([hertz, ms]: Note) => {
  const length = Math.round((SAMPLE_HZ * ms) / 1000);
  return Array.from({length}, (_, i) => {
    const fade = Math.min(1, i / FADE_SAMPLES, (length - i) / FADE_SAMPLES);
    return 30_000 * fade * Math.sin((2 * Math.PI * hertz * i) / SAMPLE_HZ);
  });
};

const chunk = (tag: string, ...parts: Buffer[]) => {
  const body = Buffer.concat(parts);
  return Buffer.concat([
    Buffer.from(tag),
    Buffer.from(Uint32Array.of(body.length).buffer),
    body,
  ]);
};

/** PCM, one channel, the sample and byte rates, two bytes a sample, 16 bits. */
const FORMAT = Uint16Array.of(1, 1, SAMPLE_HZ, 0, 2 * SAMPLE_HZ, 0, 2, 16);

for (const [name, notes] of Object.entries(TUNES)) {
  const samples = Int16Array.from(notes.flatMap(samplesOf));
  const wave = chunk(
    'RIFF',
    Buffer.from('WAVE'),
    chunk('fmt ', Buffer.from(FORMAT.buffer)),
    chunk('data', Buffer.from(samples.buffer)),
  );
  fs.writeFileSync(`src/assets/sounds/${name}.wav`, wave);
}
