import { defineMediaHolder, type HolderRules } from '../media/service';

const forModerators: HolderRules['mayOpen'] = (_ctx, user) => user.role === 'moderator';

/** Public exactly while their item is published. */
export const shownFiles = defineMediaHolder({ type: 'submission', mayOpen: forModerators });

/** Never public, such as the file of a digital product. */
export const guardedFiles = defineMediaHolder({ type: 'submission_guarded', mayOpen: forModerators });
