import {Histogram} from '@/model/map/Histogram';
import {SHADE_COUNT, type ValueRange} from '@/model/map/shades';

const TAIL_SHARE = 0.02;
const HOLD_MS = 30_000;
/** A young survey's range moves too fast to be held for that long. */
const GROWTH = 1.2;

const percentiles = (values: Histogram): ValueRange => {
  const last = values.count - 1;
  // Rounding inwards keeps a spike out of even a short survey's range.
  const tail = last < 3 ? 0 : Math.ceil(TAIL_SHARE * last);
  const low = values.valueAt(tail);
  const high = values.valueAt(last - tail);
  const room = low === high ? Math.max(0.5, Math.abs(low) / 100) : 0;
  return {low: low - room, high: high + room};
};

const looksTheSame = (a: ValueRange, b: ValueRange) =>
  Math.max(Math.abs(a.low - b.low), Math.abs(a.high - b.high)) <
  (b.high - b.low) / SHADE_COUNT / 2;

/** The 2nd to the 98th percentile, held steady, because each change repaints every tile. */
export class ColourRange {
  private readonly values = new Histogram();
  private held: {range: ValueRange; at: number; count: number} | undefined;

  add(value: number) {
    this.values.add(value);
  }

  /** Gives the same object for as long as the colours should stay. */
  at(now: number) {
    const {held, values} = this;
    const {count} = values;
    if (count === 0) return undefined;
    if (held && now - held.at < HOLD_MS && count < GROWTH * held.count)
      return held.range;

    const range = percentiles(values);
    if (held && looksTheSame(held.range, range)) return held.range;
    this.held = {range, at: now, count};
    return range;
  }
}
