/** `disconnected` keeps trying by itself. `refused` is the server's no: open a new connection to try again. */
export type SocketStatus = 'connected' | 'disconnected' | 'refused';

export interface SocketListeners {
  onStatus: (status: SocketStatus) => void;
  onEvent: (event: string, payload: unknown) => void;
}

export interface SocketConnection {
  /** Resolves to the server's ack. Rejects when not connected, on a disconnect, or after 20 s. */
  send(event: string, payload: unknown): Promise<unknown>;
  /** No listener is called afterwards. */
  close(): void;
}

export interface ChatSocket {
  open(token: string, listeners: SocketListeners): SocketConnection;
}
