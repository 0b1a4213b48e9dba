const BINS_PER_STEP = 4096;
const GROUP_BINS = 256;
/** Reaches ±81,000, far beyond any instrument. */
const ZERO_BIN = 12 * BINS_PER_STEP;
const BINS = 2 * ZERO_BIN;

/**
 * Ranks values in fixed time and memory. Bins are even in asinh(value), so
 * 0.00025 wide near zero and 0.025% further out, and no spike can coarsen them.
 */
export class Histogram {
  count = 0;

  private readonly bins = new Uint32Array(BINS);
  private readonly groups = new Uint32Array(BINS / GROUP_BINS);

  add(value: number) {
    const wanted = ZERO_BIN + Math.round(BINS_PER_STEP * Math.asinh(value));
    const bin = Math.max(0, Math.min(BINS - 1, wanted));
    this.bins[bin]!++;
    this.groups[Math.floor(bin / GROUP_BINS)]!++;
    this.count++;
  }

  /** Rank 0 is the smallest. */
  valueAt(rank: number) {
    const {bins, groups} = this;
    let group = 0;
    while (rank >= groups[group]!) rank -= groups[group++]!;
    let bin = group * GROUP_BINS;
    while (rank >= bins[bin]!) rank -= bins[bin++]!;
    return Math.sinh((bin - ZERO_BIN) / BINS_PER_STEP);
  }
}
