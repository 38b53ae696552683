import { useEffect, useReducer } from 'react';

/** Reads the clock at each tick, since timers stop while the user is in their messages app. */
export function useSecondsUntil(instant: number): number {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  const seconds = Math.max(0, Math.ceil((instant - Date.now()) / 1000));
  const running = seconds > 0;
  useEffect(() => {
    if (!running) return undefined;
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, [running]);
  return seconds;
}
