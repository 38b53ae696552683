import { accounts } from './010-accounts';
import { requests } from './015-requests';
import { search } from './018-search';
import { media } from './020-media';
import { inbox } from './024-inbox';
import { chat } from './026-chat';
import { moderation } from './028-moderation';
import { categories } from './030-categories';
import { submissions } from './040-submissions';
import { library } from './050-library';
import { jobs } from './060-jobs';
import { store } from './080-store';
import { services } from './085-services';
import { social } from './090-social';

/** Plain SQL, run once each, in the order of the names. */
export const migrations: Record<string, string> = {
  '010-accounts': accounts,
  '015-requests': requests,
  '018-search': search,
  '020-media': media,
  '024-inbox': inbox,
  '026-chat': chat,
  '028-moderation': moderation,
  '030-categories': categories,
  '040-submissions': submissions,
  '050-library': library,
  '060-jobs': jobs,
  '080-store': store,
  '085-services': services,
  '090-social': social,
};
