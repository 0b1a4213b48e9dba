import {interpolateRdYlBu, interpolateViridis} from 'd3-scale-chromatic';

import {SHADE_COUNT} from '@/model/map/shades';
import type {Ramp} from '@/model/settings/settingsTypes';

const shadesOf = (colourAt: (share: number) => string) =>
  Array.from({length: SHADE_COUNT}, (_, shade) =>
    colourAt(shade / (SHADE_COUNT - 1)),
  );

/** From low to high. Blue reaches red through yellow, because white would pass for unsurveyed ground. */
export const SHADES: Record<Ramp, string[]> = {
  viridis: shadesOf(interpolateViridis),
  redblue: shadesOf(share => interpolateRdYlBu(1 - share)),
};
