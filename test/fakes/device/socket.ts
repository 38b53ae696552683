import type { ChatSocket, SocketListeners, SocketStatus } from '../../../mobile/src/device';

/** Stays disconnected after `open` until the test calls `setStatus('connected')`. */
export class FakeSocket implements ChatSocket {
  readonly sent: { token: string; event: string; payload: unknown }[] = [];
  /** The open connection, if any. */
  current: { token: string; listeners: SocketListeners; status: SocketStatus } | null = null;
  /** The pretend server's ack. Throw for a lost one. */
  acknowledge = (_event: string, _payload: unknown): unknown => undefined;

  open(token: string, listeners: SocketListeners) {
    const connection: FakeSocket['current'] = { token, listeners, status: 'disconnected' };
    this.current = connection;
    return {
      send: async (event: string, payload: unknown) => {
        if (connection.status !== 'connected') throw new Error('The socket is not connected.');
        this.sent.push({ token, event, payload });
        return this.acknowledge(event, payload);
      },
      close: () => {
        connection.status = 'disconnected';
        if (this.current === connection) this.current = null;
      },
    };
  }

  setStatus(status: SocketStatus) {
    if (!this.current) throw new Error('No connection is open.');
    this.current.status = status;
    this.current.listeners.onStatus(status);
  }

  emit(event: string, payload: unknown) {
    if (this.current?.status === 'connected') this.current.listeners.onEvent(event, payload);
  }
}
