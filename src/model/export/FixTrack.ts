import {wrapLongitude} from '@/model/position/distance';
import {
  accuracyProblem,
  fixProblem,
  MAX_FIX_AGE_MS,
} from '@/model/position/fixQuality';
import type {Fix, TimedFix} from '@/model/position/positionTypes';

/** Bounds memory while fixes come and records do not. */
const MOST_FIXES_KEPT = 2000;

const between = (from: Fix, to: Fix, share: number): Fix => ({
  lat: from.lat + share * (to.lat - from.lat),
  lon: wrapLongitude(from.lon + share * wrapLongitude(to.lon - from.lon)),
  altM:
    from.altM === undefined || to.altM === undefined
      ? from.altM
      : from.altM + share * (to.altM - from.altM),
  accuracyM: Math.max(from.accuracyM || 0, to.accuracyM || 0),
  mock: from.mock,
});

/** Says where the antenna was at times that are asked for in order. */
export class FixTrack {
  private readonly fixes: TimedFix[] = [];

  constructor(private readonly minAccuracyM: number) {}

  add(fix: TimedFix) {
    if (this.fixes.push(fix) > MOST_FIXES_KEPT) this.fixes.shift();
  }

  /** Undefined while a fix later than `knownUpTo` could still change the answer. */
  place(at: number, knownUpTo: number) {
    if (knownUpTo <= at) return undefined;
    const {fixes, minAccuracyM} = this;
    while (fixes[1] && fixes[1].at <= at) fixes.shift();
    const before = fixes[0] && fixes[0].at <= at ? fixes[0] : undefined;
    const after = fixes[1];
    const problem = fixProblem(before, at, minAccuracyM);

    if (before && !problem && before.at < at) {
      if (!after && knownUpTo - before.at < MAX_FIX_AGE_MS) return undefined;
      const spanMs = (after?.at ?? Infinity) - before.at;
      if (
        after &&
        spanMs < MAX_FIX_AGE_MS &&
        !accuracyProblem(after.fix, minAccuracyM)
      ) {
        return {
          fix: between(before.fix, after.fix, (at - before.at) / spanMs),
          problem,
        };
      }
    }
    return {fix: before?.fix, problem};
  }
}
