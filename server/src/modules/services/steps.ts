import {
  type Assignment,
  type DeliveryInput,
  mayWithdraw,
  type QuoteInput,
  type ServiceOrder,
  type ServiceOrderInput,
  type ServiceStatus,
  serviceTransitions,
} from '@pargar/contract';
import { tehranDay, toPersianDigits } from '@pargar/persian';
import type { Updateable } from 'kysely';
import type { Context } from '../../context';
import { changeStatus } from '../../db/changeStatus';
import type { ServiceOrderRow, ServiceTables } from '../../db/tables/services';
import type { SignedInUser } from '../../http/access';
import { ApiError, found } from '../../http/errors';
import { addMembers, createConversation, removeMember } from '../chat/service';
import { notify, notifyModerators } from '../inbox/service';
import { ownUploadIds } from '../media/service';
import { customerFiles, deliveredFiles, isParty, type Party } from './access';
import { getServiceOrder } from './queries';
import { lockTeam, memberIdsOf } from './teams';

const FILE_KINDS = ['pdf', 'document', 'image'] as const;
const CHAT_TITLES = { translation: 'سفارش ترجمهٔ', project: 'سفارش پروژهٔ' };

type Changes = Updateable<ServiceTables['serviceOrders']>;

const outOfOrder = ({ status }: ServiceOrderRow): ApiError =>
  new ApiError('wrong_status', `The order is ${status}`);

async function lockAs(
  party: Party,
  { db }: Context,
  user: SignedInUser,
  id: string,
): Promise<ServiceOrderRow> {
  const order = db.selectFrom('serviceOrders').selectAll().where('id', '=', id).where(isParty(user, party));
  return found(await order.forNoKeyUpdate().executeTakeFirst(), 'service order');
}

async function setStatus(
  ctx: Context,
  order: ServiceOrderRow,
  status: ServiceStatus,
  changes: Changes,
): Promise<void> {
  const history =
    status === 'submitted'
      ? order.history.slice(0, 1)
      : [...order.history.filter((entry) => entry.status !== status), { status, at: ctx.clock.iso() }];
  const update = ctx.db
    .updateTable('serviceOrders')
    .set({ ...changes, history: JSON.stringify(history) })
    .where('id', '=', order.id);
  await changeStatus(update, serviceTransitions, status);
}

/** Moves a locked order on, and tells the other side. */
async function move(
  ctx: Context,
  user: SignedInUser,
  order: ServiceOrderRow,
  status: ServiceStatus,
  changes: Changes = {},
): Promise<ServiceOrder> {
  await setStatus(ctx, order, status, changes);
  const others = user.id === order.userId ? await memberIdsOf(ctx, order.teamId) : order.userId;
  await notify(ctx, others, { type: 'service_moved', orderId: order.id, number: order.number, status });
  return getServiceOrder(ctx, user, order.id);
}

export async function orderService(
  ctx: Context,
  user: SignedInUser,
  input: ServiceOrderInput,
): Promise<ServiceOrder> {
  const { fileUrls, field, description, ...fields } = input;
  const now = ctx.clock.iso();
  if (input.deadline < tehranDay(now)) {
    throw new ApiError('invalid_input', 'The deadline has passed', { fields: { deadline: 'in_the_past' } });
  }
  const fileIds = await ownUploadIds(ctx, user.id, fileUrls, { field: 'fileUrls', kinds: FILE_KINDS });
  const { id, number, status } = await ctx.db
    .insertInto('serviceOrders')
    .values({
      ...fields,
      userId: user.id,
      field: field ?? '',
      description: description ?? '',
      fileIds,
      history: JSON.stringify([{ status: 'submitted', at: now }]),
      createdAt: now,
    })
    .returning(['id', 'number', 'status'])
    .executeTakeFirstOrThrow();
  await customerFiles.hold(ctx, id, fileIds, 'private');
  await notifyModerators(ctx, { type: 'service_moved', orderId: id, number, status });
  return getServiceOrder(ctx, user, id);
}

/** The new team takes the old one's place in the chat, and quotes afresh. */
export async function assignTeam(
  ctx: Context,
  user: SignedInUser,
  id: string,
  { teamId, fromTeamId }: Assignment,
): Promise<ServiceOrder> {
  const team = await lockTeam(ctx, teamId);
  const order = await lockAs('moderator', ctx, user, id);
  if (order.teamId === teamId || (fromTeamId !== undefined && fromTeamId !== order.teamId)) {
    throw new ApiError('conflict', 'The order has been assigned already');
  }
  const memberIds = await memberIdsOf(ctx, teamId);
  if (memberIds.length === 0) throw new ApiError('team_empty', 'This team has no members');

  const { number } = order;
  const inChat = [order.userId, ...memberIds];
  const title = `${CHAT_TITLES[order.kind]} ${toPersianDigits(String(number))}`;
  const conversationId =
    order.conversationId ?? (await createConversation(ctx, { kind: 'service', subjectId: id, title }, []));
  await setStatus(ctx, order, 'submitted', {
    teamId,
    assignedBy: user.id,
    conversationId,
    quote: null,
    quoteNote: null,
  });

  const leaving = (await memberIdsOf(ctx, order.teamId)).filter((memberId) => !inChat.includes(memberId));
  for (const memberId of leaving) await removeMember(ctx, conversationId, memberId);
  await addMembers(ctx, conversationId, inChat);
  await notify(ctx, leaving, { type: 'service_reassigned', number });
  await notify(ctx, inChat, { type: 'service_assigned', orderId: id, number, teamName: team.name });
  return getServiceOrder(ctx, user, id);
}

export async function sendQuote(
  ctx: Context,
  user: SignedInUser,
  id: string,
  { quote, note }: QuoteInput,
): Promise<ServiceOrder> {
  return move(ctx, user, await lockAs('team', ctx, user, id), 'quoted', {
    quote,
    quoteNote: note ?? null,
    quotedBy: user.id,
  });
}

export async function acceptQuote(
  ctx: Context,
  user: SignedInUser,
  id: string,
  seen: number,
): Promise<ServiceOrder> {
  const order = await lockAs('customer', ctx, user, id);
  if (order.status === 'quoted' && order.quote !== seen)
    throw new ApiError('quote_changed', `The quote is now ${order.quote}`);
  return move(ctx, user, order, 'accepted');
}

export async function declineQuote(ctx: Context, user: SignedInUser, id: string): Promise<ServiceOrder> {
  return move(ctx, user, await lockAs('customer', ctx, user, id), 'declined');
}

export async function startWork(ctx: Context, user: SignedInUser, id: string): Promise<ServiceOrder> {
  return move(ctx, user, await lockAs('team', ctx, user, id), 'in_progress');
}

export async function deliverWork(
  ctx: Context,
  user: SignedInUser,
  id: string,
  { deliverableUrls }: DeliveryInput,
): Promise<ServiceOrder> {
  const order = await lockAs('team', ctx, user, id);
  const deliverableIds = await ownUploadIds(ctx, user.id, deliverableUrls, {
    field: 'deliverableUrls',
    kinds: FILE_KINDS,
    currentIds: order.deliverableIds,
  });
  await deliveredFiles.hold(ctx, id, deliverableIds, 'private');
  return move(ctx, user, order, 'delivered', { deliverableIds });
}

export async function withdrawOrder(ctx: Context, user: SignedInUser, id: string): Promise<ServiceOrder> {
  const order = await lockAs('customer', ctx, user, id);
  if (!mayWithdraw(order, tehranDay(ctx.clock.iso()))) throw outOfOrder(order);
  return move(ctx, user, order, 'closed');
}

/** The customer takes the delivered work. */
export async function closeOrder(ctx: Context, user: SignedInUser, id: string): Promise<ServiceOrder> {
  const order = await lockAs('customer', ctx, user, id);
  if (order.status !== 'delivered') throw outOfOrder(order);
  return move(ctx, user, order, 'closed');
}

export async function stopOrder(
  ctx: Context,
  user: SignedInUser,
  id: string,
  reason: string,
): Promise<ServiceOrder> {
  const order = await lockAs('moderator', ctx, user, id);
  await setStatus(ctx, order, 'closed', {});
  const parties = new Set([order.userId, ...(await memberIdsOf(ctx, order.teamId))]);
  const event = { type: 'service_stopped', orderId: id, number: order.number, reason } as const;
  // The reason may speak of the customer, so it is erased with them.
  await notify(ctx, [...parties], event, { actorId: order.userId });
  return getServiceOrder(ctx, user, id);
}
