import type { Preferences } from '../../../mobile/src/store/slices/preferences';
import type { Person } from '../../server/support/testServer';

export interface PhoneState {
  /** Starts signed in as this person. */
  as?: Pick<Person, 'token' | 'user'>;
  /** `null` is a first launch. */
  preferences?: Partial<Preferences> | null;
}

const settled: Partial<Preferences> = {
  theme: 'system',
  digits: 'persian',
  welcomed: true,
  field: null,
  standing: null,
  placeCode: null,
};

/** The preview's `localStorage` for a phone in this state. */
export function phoneStorage({ as, preferences }: PhoneState) {
  const kept = (name: string, value: unknown) => ({
    name: `storage:${name}`,
    value: JSON.stringify({ version: 1, value }),
  });
  return [
    ...(preferences === null ? [] : [kept('preferences', { ...settled, ...preferences })]),
    ...(as
      ? [{ name: 'keychain', value: as.token }, kept('session', { account: as.user, signedIn: true })]
      : []),
  ];
}
