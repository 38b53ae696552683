import type { ErrorCode, Route } from '@pargar/contract';
import type { LooseInput } from '../../../dev/apiClient';
import type { Person, TestServer } from './testServer';

/**
 * `owner` is the member whom the item belongs to. `suspended` is that same owner after a suspension or, on a
 * route for teams or moderators, the one who has that role. `blocked` is the stranger, once the owner has blocked them.
 */
export const callers = ['guest', 'stranger', 'owner', 'team', 'moderator', 'suspended', 'blocked'] as const;
export type Caller = (typeof callers)[number];

type Outcome = 'ok' | ErrorCode;
type Restricted = 'suspended' | 'blocked';
/**
 * Unless they are given, `suspended` reads as the owner does and is refused every write and all staff work, and
 * `blocked` fares as the stranger does.
 */
export type Outcomes = Record<Exclude<Caller, Restricted>, Outcome> & Partial<Record<Restricted, Outcome>>;

/** New people for each call. `caller` is one of them, or undefined for the guest. */
export interface Scene {
  server: TestServer;
  owner: Person;
  moderator: Person;
  team: Person;
  caller?: Person;
}

export interface Expectation {
  route: Pick<Route, 'method' | 'path'>;
  outcomes: Outcomes;
  /** Makes what the call needs and gives its input. */
  arrange?: (scene: Scene) => LooseInput | Promise<LooseInput>;
}

export const expectAccess = (
  route: Expectation['route'],
  outcomes: Outcomes,
  arrange?: Expectation['arrange'],
): Expectation => ({
  route,
  outcomes,
  arrange,
});

const signedIn = (outcome: Outcome): Outcomes => ({
  guest: 'unauthorized',
  stranger: outcome,
  owner: outcome,
  team: outcome,
  moderator: outcome,
});

export const everyone: Outcomes = { ...signedIn('ok'), guest: 'ok' };
export const members = signedIn('ok');
export const onlyOwner: Outcomes = { ...signedIn('not_found'), owner: 'ok' };
export const onlyTeam: Outcomes = { ...signedIn('forbidden'), team: 'ok' };
export const onlyModerator: Outcomes = { ...signedIn('forbidden'), moderator: 'ok' };
