export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The server's only source of time, so that tests can move it. Queries take their instants from it too. */
export interface Clock {
  now(): Date;
  /** Now, or `offsetMs` from now, as the database and the API spell an instant. */
  iso(offsetMs?: number): string;
}

export function createClock(readMs: () => number = Date.now): Clock {
  return {
    now: () => new Date(readMs()),
    iso: (offsetMs = 0) => new Date(readMs() + offsetMs).toISOString(),
  };
}
