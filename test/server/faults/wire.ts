import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { pipeline } from 'node:stream/promises';
import { afterAll } from 'vitest';

/** A number is the delay, in milliseconds, of each answer. */
type Condition = 'up' | 'down' | 'silent' | number;

/** A TCP relay on loopback that can fail, for as long as the test file. Each connection goes to `target()`. */
export async function wireForFile(target: () => string) {
  const sockets = new Set<Socket>();
  let condition: Condition = 'up';
  let calls = 0;

  function keep(socket: Socket) {
    sockets.add(socket);
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket));
  }

  async function* answers(chunks: AsyncIterable<Buffer>) {
    for await (const chunk of chunks)
      yield typeof condition === 'number' ? setTimeout(condition, chunk) : chunk;
  }

  const relay = createServer({ noDelay: true }, (near) => {
    keep(near);
    calls++;
    if (condition === 'down') return void near.resetAndDestroy();
    if (condition === 'silent') return;
    const { hostname, port } = new URL(target());
    // Only PostgreSQL's address may come without a port.
    const far = keep(connect({ host: hostname, port: Number(port || 5432), noDelay: true }));
    Promise.all([pipeline(near, far), pipeline(far, answers, near)]).catch(() => {
      near.destroy();
      far.destroy();
    });
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  /** Also cuts every open connection. */
  function become(next: Condition) {
    [condition, calls] = [next, 0];
    for (const socket of sockets) socket.destroy();
  }
  afterAll(() => {
    become('down');
    relay.close();
  });

  const url = new URL(target());
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  return {
    /** The target's address, by way of the wire. */
    url: url.href.replace(/\/$/, ''),
    become,
    /** How many connections came since the last change. */
    calls: () => calls,
  };
}
