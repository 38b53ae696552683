import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { devSettings } from '../../../dev/settings';
import type { StandIns } from '../../../dev/standIns';
import { createGateways } from '../../../server/src/gateways';
import { startTestServer } from '../../server/support/testServer';

async function freePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** The real server and gateways, pointed at the stand-ins. */
export async function startServerOn(standIns: StandIns) {
  const port = await freePort();
  return startTestServer({
    env: { ...standIns.environment, PORT: String(port), PUBLIC_URL: `http://127.0.0.1:${port}` },
    gateways: createGateways(devSettings(standIns, port)),
    worker: true,
  });
}
