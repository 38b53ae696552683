import { io } from 'socket.io-client';
import type { ChatSocket } from './socket';

const ACK_TIMEOUT_MS = 20_000;

/** Plain JavaScript over WebSocket, so it serves wherever the app runs. */
export function createSocketIo(apiUrl: string): ChatSocket {
  // Socket.IO would read a path in the address as a namespace.
  const [, origin = '', prefix = ''] = /^(\w+:\/\/[^/]+)?(.*?)\/?$/.exec(apiUrl) ?? [];
  return {
    open(token, { onStatus, onEvent }) {
      const socket = io(origin, {
        path: `${prefix}/socket.io`,
        auth: { token },
        transports: ['websocket'],
        forceNew: true,
      });
      const reportLoss = (): void => onStatus(socket.active ? 'disconnected' : 'refused');
      socket.on('connect', () => onStatus('connected'));
      socket.on('disconnect', reportLoss);
      socket.on('connect_error', reportLoss);
      socket.onAny(onEvent);
      return {
        async send(event, payload) {
          // Socket.IO would buffer the event, and the caller's own queue already does.
          if (!socket.connected) throw new Error('The socket is not connected.');
          return socket.timeout(ACK_TIMEOUT_MS).emitWithAck(event, payload);
        },
        close() {
          socket.off().offAny().disconnect();
        },
      };
    },
  };
}
