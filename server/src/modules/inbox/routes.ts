import { inboxRoutes } from '@pargar/contract';
import { DAY } from '../../clock';
import { serve } from '../../http/serve';
import type { Module } from '../../module';
import { defineTask } from '../../tasks/task';
import { countUnread, listInbox, markRead } from './service';

const sweepInbox = defineTask({
  name: 'sweepInbox',
  every: 'day',
  async run({ db, clock }) {
    await db
      .deleteFrom('inboxItems')
      .where('createdAt', '<', clock.iso(-180 * DAY))
      .execute();
  },
});

export const inboxModule: Module = {
  routes: [
    serve(inboxRoutes.list, (ctx, { user, query }) => listInbox(ctx, user.id, query)),
    serve(inboxRoutes.unread, (ctx, { user }) => countUnread(ctx, user.id)),
    serve(inboxRoutes.markRead, (ctx, { user, params }) => markRead(ctx, user.id, params.id, '='), {
      openToSuspended: true,
    }),
    serve(inboxRoutes.markReadUpTo, (ctx, { user, body }) => markRead(ctx, user.id, body.upToId, '<='), {
      openToSuspended: true,
    }),
  ],
  tasks: [sweepInbox],
};
