import type { Concern, ItemType, ReportStatus } from '@pargar/contract';
import type { Generated, GeneratedAlways } from 'kysely';

export interface ModerationTables {
  reportCases: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    targetType: ItemType;
    targetId: string;
    ownerId: string | null;
    /** These four copy the item as it was first reported. */
    title: string;
    facts: string[];
    text: string | null;
    fileIds: string[];
    /** The queue takes lower lanes first. */
    lane: number;
    openedAt: string;
    status: Generated<ReportStatus>;
    decidedBy: string | null;
    decidedAt: string | null;
    decisionReason: string | null;
  };
  reports: {
    id: Generated<string>;
    caseId: string;
    reporterId: string | null;
    concern: Concern;
    reason: string | null;
    createdAt: string;
  };
  suspensions: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    userId: string;
    reason: string;
    suspendedBy: string | null;
    suspendedAt: string;
    liftReason: string | null;
    liftedBy: string | null;
    liftedAt: string | null;
  };
  suggestions: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    userId: string;
    text: string;
    createdAt: string;
    answer: string | null;
    reviewedBy: string | null;
    reviewedAt: string | null;
  };
}
