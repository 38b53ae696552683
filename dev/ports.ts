import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { SetupError } from '../server/src/settings';

/** Listens on a port and lets it go again. Rejects if it is taken; for 0, resolves to a free one. */
export async function tryPort(port: number): Promise<number> {
  const listener = createServer().listen(port, '127.0.0.1');
  await once(listener, 'listening');
  const address = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return address.port;
}

/** The API takes `PORT`, and the stand-ins the next. */
export async function devPorts(): Promise<{ api: number; standIns: number }> {
  const api = Number(process.env.PORT || 3000);
  if (!(api > 0)) throw new SetupError('PORT must be a port number.');
  const ports = { api, standIns: api + 1 };
  for (const port of Object.values(ports)) {
    await tryPort(port).catch((error: Error) => {
      throw new SetupError(`Cannot listen (${error.message}): set PORT to the first of two free ports.`);
    });
  }
  return ports;
}
