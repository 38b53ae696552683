import { job, type Job, jobRoutes, type SavedJob, savedJobRoutes } from '@pargar/contract';
import type { Unsubscribe } from '../device';
import { type KeptJob, savedJobsFetched } from '../store/slices/savedJobs';
import { selectUser } from '../store/slices/session';
import type { CoreServices } from './coreServices';

type Needs = Pick<CoreServices, 'store' | 'http'>;

async function currentCopy({ http }: Needs, kept: KeptJob[], { id, version }: SavedJob): Promise<Job | null> {
  if (version === null) return null;
  const copy = kept.find((each) => each.id === id)?.copy;
  return copy?.version === version ? copy : job.parse(await http.call(jobRoutes.get, { params: { id } }));
}

/** Makes the phone's saved ads the server's, fetching only those that are new or edited. */
export async function refreshSavedJobs(core: Needs): Promise<void> {
  const { store, http } = core;
  const before = store.getState();
  const fetched: KeptJob[] = [];
  for (const saved of (await http.call(savedJobRoutes.list, {})).items) {
    fetched.push({ ...saved, copy: await currentCopy(core, before.savedJobs, saved), checkedAt: Date.now() });
  }
  const now = store.getState();
  if (selectUser(now)?.id !== selectUser(before)?.id) return;
  // An ad that was saved meanwhile may be missing from this answer.
  if (now.savedJobs !== before.savedJobs) return refreshSavedJobs(core);
  store.dispatch(savedJobsFetched(fetched));
}

/** Refreshes them whenever a member comes online, so that they are there when the member no longer is. */
export function keepSavedJobs(core: Needs): Unsubscribe {
  let connectedMember: string | undefined;
  function check(): void {
    const state = core.store.getState();
    const member = state.connection.online ? selectUser(state)?.id : undefined;
    if (member === connectedMember) return;
    connectedMember = member;
    // The copies that the phone has stay, and the saved list's own screen reports a failure.
    if (member) refreshSavedJobs(core).catch(() => undefined);
  }
  check();
  return core.store.subscribe(check);
}
