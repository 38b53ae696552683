import type { ServiceKind, ServiceOrder, ServiceStatus } from '@pargar/contract';
import type { Generated, GeneratedAlways, JSONColumnType, Selectable } from 'kysely';

export interface ServiceTables {
  teams: { id: Generated<string>; name: string; createdAt: string };
  teamMembers: { teamId: string; userId: string; joinedAt: string };
  serviceOrders: {
    id: Generated<string>;
    number: Generated<number>;
    userId: string;
    kind: ServiceKind;
    field: string;
    fromLang: string | null;
    toLang: string | null;
    description: string;
    fileIds: string[];
    deadline: string;
    status: Generated<ServiceStatus>;
    isOpen: GeneratedAlways<boolean>;
    history: JSONColumnType<ServiceOrder['history']>;
    teamId: string | null;
    assignedBy: string | null;
    conversationId: string | null;
    quote: number | null;
    quoteNote: string | null;
    /** The note is erased with its writer. */
    quotedBy: string | null;
    deliverableIds: Generated<string[]>;
    createdAt: string;
  };
}

export type ServiceOrderRow = Selectable<ServiceTables['serviceOrders']>;
