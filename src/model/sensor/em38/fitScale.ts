/** The 1000 and 100 mS/m ranges, each with and without a gain of 8. */
export const SCALE_FACTORS = [-1, -1 / 8, -1 / 10, -1 / 80];

const TOLERANCE = 0.05;

/** Nearer to zero, the display's rounding and drift use up the tolerance. */
export const MIN_DISPLAYED = 10;

export type ScaleFit = {factor: number} | {problem: 'too_small' | 'no_fit'};

/** The mS/m per count that turns an older EM38's count into the number on its display. */
export const fitScale = (count: number, displayed: number): ScaleFit => {
  if (Math.abs(displayed) < MIN_DISPLAYED) return {problem: 'too_small'};
  const factor = SCALE_FACTORS.find(
    candidate =>
      Math.abs((count * candidate - displayed) / displayed) <= TOLERANCE,
  );
  return factor === undefined ? {problem: 'no_fit'} : {factor};
};
