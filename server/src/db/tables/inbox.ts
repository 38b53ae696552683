import type { InboxEvent } from '@pargar/contract';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface InboxTables {
  inboxItems: {
    userId: string;
    seq: GeneratedAlways<number>;
    /** Shared by everyone who got the same event. */
    id: string;
    event: JSONColumnType<InboxEvent>;
    onceKey: string | null;
    actorId: string | null;
    createdAt: string;
    read: Generated<boolean>;
  };
}
