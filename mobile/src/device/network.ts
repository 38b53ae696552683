import type { Unsubscribe } from './subscription';

/** Online means that our own server answers. No other host is ever asked. */
export interface Network {
  /** Calls back with each verdict, which may repeat. Assume online until the first. */
  subscribe(listener: (online: boolean) => void): Unsubscribe;
  /** Asks the server again now, such as after a failed request. Subscribers get the verdict. */
  recheck(): void;
}
