import {reportedAccuracy, sourceOf} from '@/model/position/fixQuality';
import type {Fix} from '@/model/position/positionTypes';
import type {InvalidReason, Reading} from '@/model/recording/readingTypes';

/** Joins a measurement with a fix. An old or poor fix keeps its coordinates; none leaves them empty. */
export const placeReading = (
  seq: number,
  time: number,
  {values, rawLine}: Pick<Reading, 'values' | 'rawLine'>,
  fix: Fix | undefined,
  invalidReason: InvalidReason | null,
): Reading => ({
  seq,
  time,
  lat: fix ? fix.lat : null,
  lon: fix ? fix.lon : null,
  altM: fix?.altM ?? null,
  accuracyM: fix ? reportedAccuracy(fix) : null,
  fixSource: fix ? sourceOf(fix) : null,
  values,
  rawLine,
  invalidReason,
});
