import {reportedAccuracy, sourceOf} from '@/model/position/fixQuality';
import type {Fix} from '@/model/position/positionTypes';

/** A row's position. An old or poor fix keeps its coordinates; none leaves them empty. */
export const placeOf = (fix: Fix | undefined) => ({
  lat: fix ? fix.lat : null,
  lon: fix ? fix.lon : null,
  altM: fix?.altM ?? null,
  accuracyM: fix ? reportedAccuracy(fix) : null,
  fixSource: fix ? sourceOf(fix) : null,
});
