import { randomUUID } from 'node:crypto';
import {
  type ChatMessage,
  chatRoutes,
  type ClientEventName,
  type ErrorReply,
  type ServerEvent,
  type ServerEventName,
} from '@pargar/contract';
import { io } from 'socket.io-client';
import type { Person } from './testServer';

/** For each event, makes what `owner` needs in order to send it to `peer`, and gives its payload. */
export const validEvents: Record<ClientEventName, (owner: Person, peer: Person) => Promise<object>> = {
  async 'message:send'(owner, peer) {
    const { id } = await owner.call(chatRoutes.open, { body: { userId: peer.id } });
    return { conversationId: id, text: 'سلام', clientId: randomUUID() };
  },
};

/** A connected socket that keeps every event it gets. It ends with its server. Rejects if it is refused. */
export async function connectSocket(
  { url }: { url: string },
  { token }: { token?: unknown },
  options: object = { transports: ['websocket'] },
) {
  const socket = io(url, { auth: { token }, ...options, reconnection: false, forceNew: true });
  const events: [string, unknown][] = [];
  socket.onAny((name, payload) => events.push([name, payload]));
  const closed = new Promise<string>((resolve) => socket.once('disconnect', resolve));
  await new Promise<void>((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));

  const received = <Name extends ServerEventName>(name: Name) =>
    events.filter(([each]) => each === name).map(([, payload]) => payload as ServerEvent<Name>);

  return {
    socket,
    closed,
    received,
    /** The first matching event, whether it has come already or is still to come. */
    async waitFor<Name extends ServerEventName>(name: Name, matches = (_event: ServerEvent<Name>) => true) {
      while (!received(name).some(matches))
        await new Promise((resolve) => socket.once<string>(name, resolve));
      return received(name).find(matches)!;
    },
    /** Resolves to the ack: the message, or an error. */
    say: (conversationId: string, text?: string, more: object = {}): Promise<ChatMessage & ErrorReply> =>
      socket.emitWithAck('message:send', { conversationId, text, clientId: randomUUID(), ...more }),
  };
}
