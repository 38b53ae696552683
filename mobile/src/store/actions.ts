import { createAction } from '@reduxjs/toolkit';

/** At sign-out, or when someone else signs in: every slice drops what belongs to the account. */
export const accountCleared = createAction('account/cleared');
