import {haltsReadings, type StoredEvent} from '@/model/recording/eventTypes';

/** `gapMs` is set on an event that opened a gap which has since ended. */
export type MeasuredEvent = StoredEvent & {gapMs?: number};

/**
 * Gives each gap its length. Readings are halted by one cause at a time, so a
 * new cause ends the gap before it. A lost fix is a gap of its own.
 */
export const measureGaps = (events: StoredEvent[]): MeasuredEvent[] => {
  let halt: MeasuredEvent | undefined;
  let fixLoss: MeasuredEvent | undefined;

  return events.map(stored => {
    const measured: MeasuredEvent = {...stored};
    const {event, t, leadMs = 0} = stored;
    const end = (gap: MeasuredEvent | undefined) => {
      if (gap) gap.gapMs = t - leadMs - gap.t + (gap.leadMs ?? 0);
      return undefined;
    };

    if (event === 'start' || event === 'resume') halt = end(halt);
    if (haltsReadings(event)) halt = end(halt) ?? measured;
    if (event === 'fix_found' || haltsReadings(event)) fixLoss = end(fixLoss);
    if (event === 'fix_lost') fixLoss = measured;
    if (event === 'held_up' || event === 'write_dropped')
      measured.gapMs = leadMs;
    return measured;
  });
};
