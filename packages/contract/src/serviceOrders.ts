import { RIALS_PER_TOMAN } from '@pargar/persian';
import { z } from 'zod';
import { because } from './errors';
import { limits } from './limits';
import { mediaFile, uploadUrl } from './media';
import { withReason } from './moderation';
import { pageOf, pageQuery } from './paging';
import { defineRoute } from './route';
import { defineTransitions } from './transitions';
import { day, id, idParams, line, optionalLine, optionalText, rials, text, timestamp } from './values';

export const serviceKinds = ['translation', 'project'] as const;
export type ServiceKind = (typeof serviceKinds)[number];

export const serviceStatuses = [
  'submitted',
  'quoted',
  'accepted',
  'in_progress',
  'delivered',
  'closed',
  'declined',
] as const;
export type ServiceStatus = (typeof serviceStatuses)[number];

/**
 * A quote and a delivery can be replaced. An order that goes to another team is `submitted` again, and one that its
 * customer withdraws or a moderator stops is `closed`.
 */
export const serviceTransitions = defineTransitions<ServiceStatus>({
  submitted: ['submitted', 'quoted', 'closed'],
  quoted: ['submitted', 'quoted', 'accepted', 'declined', 'closed'],
  accepted: ['submitted', 'in_progress', 'closed'],
  in_progress: ['submitted', 'delivered', 'closed'],
  delivered: ['delivered', 'closed'],
  closed: [],
  declined: [],
});

const files = z.array(uploadUrl).max(limits.serviceFiles);

const translationInput = z
  .object({
    kind: z.literal('translation'),
    /** The app sends ISO 639-1 codes, and shows any other text as it is. */
    fromLang: line(limits.nameLength),
    toLang: line(limits.nameLength),
    field: optionalLine(limits.nameLength),
    description: optionalText(limits.descriptionLength),
    fileUrls: files.min(1),
    deadline: day,
  })
  .refine(({ fromLang, toLang }) => fromLang !== toLang, because('same_language', 'toLang'));

const projectInput = z.object({
  kind: z.literal('project'),
  field: line(limits.nameLength),
  description: text(limits.descriptionLength),
  fileUrls: files.default([]),
  deadline: day,
});

export const serviceOrderInput = z.discriminatedUnion('kind', [translationInput, projectInput]);
export type ServiceOrderInput = z.infer<typeof serviceOrderInput>;

export const quoteInput = z.object({
  quote: rials.min(RIALS_PER_TOMAN),
  note: optionalText(limits.reasonLength),
});
export type QuoteInput = z.infer<typeof quoteInput>;

export const deliveryInput = z.object({ deliverableUrls: files.min(1) });
export type DeliveryInput = z.infer<typeof deliveryInput>;

const assignment = z.object({
  teamId: id,
  /** The team that the moderator saw on the order, or `null` for none. If it differs now, nothing changes. */
  fromTeamId: id.nullish(),
});
export type Assignment = z.infer<typeof assignment>;

export const serviceOrderSummary = z.object({
  id,
  number: z.int(),
  userId: id,
  customerName: z.string(),
  kind: z.enum(serviceKinds),
  field: z.string(),
  fromLang: z.string().nullable(),
  toLang: z.string().nullable(),
  deadline: day,
  quote: rials.nullable(),
  teamId: id.nullable(),
  teamName: z.string().nullable(),
  status: z.enum(serviceStatuses),
  /** Of the chat between the customer and the team, if the caller is in it. */
  conversationId: id.nullable(),
  createdAt: timestamp,
});
export type ServiceOrderSummary = z.infer<typeof serviceOrderSummary>;

/** Its files need the bearer token of the customer, a member of its team or a moderator. */
const serviceOrder = serviceOrderSummary.extend({
  description: z.string(),
  quoteNote: z.string().nullable(),
  fileUrls: z.array(z.string()),
  files: z.array(mediaFile),
  deliverableUrls: z.array(z.string()),
  deliverables: z.array(mediaFile),
  /** The statuses on its way so far, each with the time that it was last reached. */
  history: z.array(z.object({ status: z.enum(serviceStatuses), at: timestamp })),
  /** Whether the caller is in its team. */
  inTeam: z.boolean(),
});
export type ServiceOrder = z.infer<typeof serviceOrder>;

/** A quote is declined instead, and work that has begun is left to the team until the deadline has passed. */
export function mayWithdraw(
  { status, deadline }: Pick<ServiceOrder, 'status' | 'deadline'>,
  today: string,
): boolean {
  return status === 'submitted' || status === 'accepted' || (status === 'in_progress' && deadline < today);
}

/** `waiting` needs the caller: a moderator to find it a team, or a team to quote. */
export const serviceStages = ['waiting', 'ongoing', 'finished'] as const;
export type ServiceStage = (typeof serviceStages)[number];

const serviceQueueQuery = pageQuery.extend({ stage: z.enum(serviceStages).optional() });
export type ServiceQueueQuery = z.infer<typeof serviceQueueQuery>;

const serviceCounts = z.object({ waiting: z.int(), ongoing: z.int() });
export type ServiceCounts = z.infer<typeof serviceCounts>;

const step = { method: 'POST', params: idParams, reply: serviceOrder } as const;
const queue = { method: 'GET', query: serviceQueueQuery, reply: pageOf(serviceOrderSummary) } as const;
const counts = { method: 'GET', reply: serviceCounts } as const;

export const serviceOrderRoutes = {
  list: defineRoute({ ...queue, path: '/service-orders', access: 'member', query: pageQuery }),
  get: defineRoute({ ...step, method: 'GET', path: '/service-orders/:id', access: 'member' }),
  create: defineRoute({
    method: 'POST',
    path: '/service-orders',
    access: 'member',
    body: serviceOrderInput,
    reply: serviceOrder,
  }),
  /** `quote` is the amount that the customer saw. */
  accept: defineRoute({
    ...step,
    path: '/service-orders/:id/accept',
    access: 'member',
    body: z.object({ quote: rials }),
  }),
  decline: defineRoute({ ...step, path: '/service-orders/:id/decline', access: 'member' }),
  withdraw: defineRoute({ ...step, path: '/service-orders/:id/withdraw', access: 'member' }),
  close: defineRoute({ ...step, path: '/service-orders/:id/close', access: 'member' }),

  teamQueue: defineRoute({ ...queue, path: '/team/service-orders', access: 'team' }),
  teamCounts: defineRoute({ ...counts, path: '/team/service-orders/counts', access: 'team' }),
  quote: defineRoute({ ...step, path: '/service-orders/:id/quote', access: 'team', body: quoteInput }),
  start: defineRoute({ ...step, path: '/service-orders/:id/start', access: 'team' }),
  deliver: defineRoute({ ...step, path: '/service-orders/:id/deliver', access: 'team', body: deliveryInput }),

  queue: defineRoute({ ...queue, path: '/moderation/service-orders', access: 'moderator' }),
  counts: defineRoute({ ...counts, path: '/moderation/service-orders/counts', access: 'moderator' }),
  assign: defineRoute({
    ...step,
    path: '/moderation/service-orders/:id/assign',
    access: 'moderator',
    body: assignment,
  }),
  /** Closes an open order that no team can do, or that one side has left. */
  stop: defineRoute({
    ...step,
    path: '/moderation/service-orders/:id/stop',
    access: 'moderator',
    body: withReason,
  }),
};
