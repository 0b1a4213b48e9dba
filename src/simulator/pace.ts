import {tablet} from '@/simulator/tablet';

const STEP_MS = 10;

/** Gives an `advanceTo` that holds the tablet's clock to `speed` times real time, counted from now. */
export const paceClock = (speed: number) => {
  const {clock} = tablet;
  const [realStart, virtualStart] = [performance.now(), clock.now];
  const allowed = () =>
    Math.floor(virtualStart + speed * (performance.now() - realStart));

  return async (time: number) => {
    while (allowed() < time) {
      await clock.advanceTo(Math.min(allowed(), time));
      await new Promise(resolve => setTimeout(resolve, STEP_MS));
    }
    await clock.advanceTo(time);
  };
};
