import {
  accountRoutes,
  type ClientEvent,
  type ClientEventName,
  clientEvents,
  type ServerEvent,
  type ServerEventName,
  serverEvents,
} from '@pargar/contract';
import type { SocketConnection, SocketStatus, Unsubscribe } from '../../device';
import { createEmitter } from '../../device/subscription';
import { serverDataChanged } from '../../store/slices/connection';
import type { CoreServices } from '../coreServices';
import { refusal, RequestError } from '../failure';

const AFTER_REFUSAL_MS = 15_000;

/** The app's one socket. It is open while someone is signed in and the server can be reached. */
export interface Link {
  isConnected(): boolean;
  /** Rejects with a `RequestError`. */
  send<Name extends ClientEventName>(
    name: Name,
    body: ClientEvent<Name, 'body'>,
  ): Promise<ClientEvent<Name, 'reply'>>;
  on<Name extends ServerEventName>(name: Name, listener: (event: ServerEvent<Name>) => void): Unsubscribe;
  /** Events may have been missed before each of these. */
  onConnect(listener: () => void): Unsubscribe;
  start(): Unsubscribe;
}

export function createLink({ device, store, session, http }: CoreServices): Link {
  const events = createEmitter<{ name: string; payload: unknown }>();
  const connects = createEmitter<void>();
  let open: { token: string; connection: SocketConnection } | null = null;
  let connected = false;
  let reopening: ReturnType<typeof setTimeout> | undefined;

  function close(): void {
    clearTimeout(reopening);
    open?.connection.close();
    open = null;
    connected = false;
  }

  function onRefused(): void {
    connected = false;
    // If the token is at fault, this gets a 401 and so opens sign-in.
    if (session.token() !== null) http.call(accountRoutes.me, {}).catch(() => undefined);
    clearTimeout(reopening);
    reopening = setTimeout(() => {
      close();
      follow();
    }, AFTER_REFUSAL_MS);
  }

  function follow(): void {
    const token = store.getState().connection.online ? session.token() : null;
    if (token === (open?.token ?? null)) return;
    close();
    if (token === null) return;

    let wasCut = false;
    function onStatus(status: SocketStatus): void {
      if (status === 'refused') return onRefused();
      connected = status === 'connected';
      wasCut ||= !connected;
      if (connected && wasCut) store.dispatch(serverDataChanged());
      if (connected) connects.emit();
    }
    function onEvent(name: string, payload: unknown): void {
      if (name !== ('events:missed' satisfies ServerEventName)) return events.emit({ name, payload });
      store.dispatch(serverDataChanged());
      connects.emit();
    }
    open = { token, connection: device.socket.open(token, { onStatus, onEvent }) };
  }

  return {
    isConnected: () => connected && open?.token === session.token(),
    async send(name, body) {
      const ack = await open?.connection.send(name, body).catch(() => undefined);
      if (ack === undefined) throw new RequestError({ code: 'offline' });
      const reply = clientEvents[name].reply.safeParse(ack);
      if (reply.success) return reply.data as ClientEvent<typeof name, 'reply'>;
      const error = refusal(ack);
      if (error.failure.code === 'unauthorized') onRefused();
      throw error;
    },
    on: (wanted, listener) =>
      events.subscribe(({ name, payload }) => {
        const event = name === wanted && serverEvents[wanted].safeParse(payload).data;
        if (event) listener(event as ServerEvent<typeof wanted>);
      }),
    onConnect: connects.subscribe,
    start() {
      const stopFollowing = store.subscribe(follow);
      follow();
      return () => {
        stopFollowing();
        close();
      };
    },
  };
}
