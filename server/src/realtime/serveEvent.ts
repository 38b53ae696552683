import { type ClientEvent, type ClientEventName, clientEvents } from '@pargar/contract';
import { type Context, transaction } from '../context';
import type { SignedInUser } from '../http/access';
import { parseInput, shapeReply } from '../http/validation';

export interface ServedEvent {
  name: ClientEventName;
  handle(ctx: Context, user: SignedInUser, payload: unknown): Promise<unknown>;
}

/** Serves a socket event of the contract to members, in one transaction that commits before the ack. */
export function serveEvent<Name extends ClientEventName>(
  name: Name,
  handler: (
    ctx: Context,
    input: { user: SignedInUser; body: ClientEvent<Name, 'body'> },
  ) => Promise<ClientEvent<Name, 'reply'>>,
): ServedEvent {
  const schemas: (typeof clientEvents)[Name] = clientEvents[name];
  return {
    name,
    async handle(ctx, user, payload) {
      const body = parseInput<(typeof clientEvents)[Name]['body']>(schemas.body, payload);
      return transaction(ctx, async (inner) =>
        shapeReply(schemas.reply, await handler(inner, { user, body })),
      );
    },
  };
}
