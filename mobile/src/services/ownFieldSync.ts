import { careerRoutes } from '@pargar/contract';
import { shallowEqual } from 'react-redux';
import type { Unsubscribe } from '../device';
import { serverDataChanged } from '../store/slices/connection';
import { type OwnField, preferencesChanged } from '../store/slices/preferences';
import type { CoreServices } from './coreServices';

/** The first's answers, with the second's where the first has none. */
const merged = (first: OwnField, second = first): OwnField => ({
  field: first.field ?? second.field,
  standing: first.standing ?? second.standing,
  placeCode: first.placeCode ?? second.placeCode,
});

/** Keeps the field and city on the phone, which a guest has too, equal to those of the career profile. */
export function syncOwnField({ store, session, http }: CoreServices): Unsubscribe {
  const onPhone = (): OwnField => merged(store.getState().preferences);
  // A sign-in joins two sets of answers. After it, an empty answer is one that the user cleared.
  let joinedToken = session.token();
  let syncedToken: string | null = null;
  let failedRevision: number | null = null;
  let running = false;

  async function sync(token: string): Promise<void> {
    const profile = merged(await http.call(careerRoutes.get, {}));
    if (token !== session.token()) return;
    const phone = onPhone();
    const [newer, older] = store.getState().preferences.ownFieldUnsent ? [phone, profile] : [profile, phone];
    const agreed = token === joinedToken ? newer : merged(newer, older);
    if (!shallowEqual(agreed, profile)) {
      await http.call(careerRoutes.update, { body: agreed });
      store.dispatch(serverDataChanged());
    }
    joinedToken = syncedToken = token;
    if (shallowEqual(phone, onPhone()))
      store.dispatch(preferencesChanged({ ...agreed, ownFieldUnsent: false }));
  }

  function syncIfDue(): void {
    const { connection, preferences } = store.getState();
    const token = session.token();
    const due = token !== syncedToken || preferences.ownFieldUnsent;
    if (running || token === null || !due || !connection.online || connection.revision === failedRevision)
      return;
    running = true;
    void sync(token)
      .catch(() => (failedRevision = connection.revision))
      .finally(() => {
        running = false;
        syncIfDue();
      });
  }

  syncIfDue();
  return store.subscribe(syncIfDue);
}
