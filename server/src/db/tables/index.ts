import type { AccountTables } from './accounts';
import type { CategoryTables } from './categories';
import type { ChatTables } from './chat';
import type { InboxTables } from './inbox';
import type { JobTables } from './jobs';
import type { LibraryTables } from './library';
import type { MediaTables } from './media';
import type { ModerationTables } from './moderation';
import type { ServiceTables } from './services';
import type { SocialTables } from './social';
import type { StoreTables } from './store';
import type { SubmissionTables } from './submissions';
import type { RequestTables } from './requests';

/** Names are camelCase here and snake_case in SQL. Instants and days are ISO strings; `bigint` is a number. */
// prettier-ignore
export type Tables =
  & AccountTables
  & CategoryTables
  & ChatTables
  & InboxTables
  & JobTables
  & LibraryTables
  & MediaTables
  & ModerationTables
  & ServiceTables
  & SocialTables
  & StoreTables
  & SubmissionTables
  & RequestTables;
