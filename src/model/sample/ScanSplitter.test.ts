import fc from 'fast-check';

import {ScanSplitter} from '@/model/sample/ScanSplitter';

// Two letters only, so that IDs often repeat or begin with the one before.
const anyScan = fc.record({
  id: fc.stringMatching(/^[01]{1,4}$/),
  inOnePiece: fc.boolean(),
  enters: fc.array(fc.record({clearLands: fc.boolean()}), {
    minLength: 1,
    maxLength: 2,
  }),
});

test('gives every scan once, whichever clears land', () => {
  fc.assert(
    fc.property(fc.array(anyScan), scans => {
      const splitter = new ScanSplitter();
      const taken: string[] = [];
      let text = '';
      for (const {id, inOnePiece, enters} of scans) {
        for (const piece of inOnePiece ? [id] : id)
          splitter.changed((text += piece));
        for (const {clearLands} of enters) {
          taken.push(splitter.take(text));
          if (!clearLands) continue;
          text = '';
          splitter.emptied();
        }
      }
      expect(taken.filter(Boolean)).toEqual(scans.map(({id}) => id));
    }),
    {numRuns: 2000},
  );
});
