import { z } from 'zod';
import { applicationStages, rejectionReasons } from './applications';
import { groupInvitation } from './groups';
import { jobEndings } from './jobs';
import { itemTypes } from './items';
import { reportOutcomes } from './reports';
import { orderStatuses, refundStatuses } from './orders';
import { serviceStatuses } from './serviceOrders';
import { submissionKinds } from './submissions';
import { day, id, rials } from './values';

const ofSubmission = { submissionId: id, kind: z.enum(submissionKinds), title: z.string() };
const number = z.int();
const ofOrder = { orderId: id, number };
const ofJob = { jobId: id, title: z.string() };
const ofApplication = { applicationId: id, title: z.string() };

/** Everything that can reach a member's inbox. Each carries what the app needs to word it and to open it. */
export const inboxEvent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('application_received'), ...ofApplication, applicantName: z.string() }),
  z.object({ type: z.literal('application_withdrawn'), ...ofApplication, applicantName: z.string() }),
  z.object({
    type: z.literal('application_moved'),
    ...ofApplication,
    employer: z.string(),
    status: z.enum(applicationStages),
    reason: z.enum(rejectionReasons).nullable(),
  }),
  z.object({ type: z.literal('job_ended'), title: z.string(), ending: z.enum(jobEndings) }),
  z.object({ type: z.literal('job_expiring'), ...ofJob, expiresAt: day }),
  z.object({ type: z.literal('job_expired'), ...ofJob }),
  z.object({ type: z.literal('job_matched'), ...ofJob, employer: z.string(), city: z.string() }),
  z.object({ type: z.literal('account_suspended'), reason: z.string() }),
  z.object({ type: z.literal('account_reinstated'), reason: z.string() }),
  z.object({ type: z.literal('item_taken_down'), itemType: z.enum(itemTypes), reason: z.string() }),
  z.object({ type: z.literal('report_decided'), title: z.string(), outcome: z.enum(reportOutcomes) }),
  z.object({ type: z.literal('suggestion_answered'), answer: z.string() }),
  z.object({
    type: z.literal('order_moved'),
    ...ofOrder,
    status: z.enum(orderStatuses).exclude(['pending_payment']),
  }),
  z.object({ type: z.literal('parcel_shipped'), ...ofOrder }),
  z.object({ type: z.literal('sale_moved'), number, status: z.enum(['paid', 'delivered', 'cancelled']) }),
  z.object({ type: z.literal('refund_moved'), ...ofOrder, amount: rials, status: z.enum(refundStatuses) }),
  z.object({ type: z.literal('refund_waiting'), number, amount: rials }),
  z.object({ type: z.literal('service_moved'), ...ofOrder, status: z.enum(serviceStatuses) }),
  z.object({ type: z.literal('service_assigned'), ...ofOrder, teamName: z.string() }),
  z.object({ type: z.literal('service_stopped'), ...ofOrder, reason: z.string() }),
  z.object({ type: z.literal('service_reassigned'), number }),
  z.object({ type: z.literal('team_joined'), teamName: z.string() }),
  z.object({ type: z.literal('followed'), userId: id, name: z.string() }),
  groupInvitation.extend({ type: z.literal('group_invited') }),
  z.object({ type: z.literal('group_inherited'), groupId: id, name: z.string() }),
  z.object({ type: z.literal('group_removed'), name: z.string() }),
  z.object({ type: z.literal('group_closed'), name: z.string() }),
  z.object({ type: z.literal('submission_published'), ...ofSubmission }),
  z.object({ type: z.literal('submission_rejected'), ...ofSubmission, reason: z.string() }),
  z.object({ type: z.literal('submission_taken_down'), ...ofSubmission, reason: z.string() }),
]);
export type InboxEvent = z.infer<typeof inboxEvent>;
