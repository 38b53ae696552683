import { createClock } from '../../server/src/clock';

/** Starts at the real time and keeps running. It only goes forward, since the task queue reads the real one. */
export function createMovableClock() {
  let aheadMs = 0;
  const clock = createClock(() => Date.now() + aheadMs);
  const advance = (ms: number) => {
    if (!(ms >= 0)) throw new Error('The clock only goes forward');
    aheadMs += ms;
  };
  return {
    ...clock,
    advance,
    advanceTo: (instant: Date | string) => advance(new Date(instant).getTime() - clock.now().getTime()),
  };
}
