import clamp from 'lodash/clamp';
import round from 'lodash/round';

export type ValueRange = {low: number; high: number};

/** A tile needs one node for each. */
export const SHADE_COUNT = 16;

export const shadeOf = (value: number, {low, high}: ValueRange) => {
  const shade = Math.floor((SHADE_COUNT * (value - low)) / (high - low));
  return Math.max(0, Math.min(SHADE_COUNT - 1, shade));
};

/** The low, middle and high values, with just the decimals that tell them apart. */
export const legendTicks = ({low, high}: ValueRange) => {
  const decimals = clamp(1 - Math.floor(Math.log10(high - low)), 0, 3);
  // Rounding first avoids "-0.0".
  return [low, (low + high) / 2, high].map(value =>
    round(value, decimals).toFixed(decimals),
  );
};
