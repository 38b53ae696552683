import { tryPort } from '../../../dev/ports';
import { devSettings } from '../../../dev/settings';
import type { StandIns } from '../../../dev/standIns';
import { createGateways } from '../../../server/src/gateways';
import { startTestServer } from '../../server/support/testServer';

/** The real server and gateways, pointed at the stand-ins. */
export async function startServerOn(standIns: StandIns) {
  const port = await tryPort(0);
  return startTestServer({
    env: { ...standIns.environment, PORT: String(port), PUBLIC_URL: `http://127.0.0.1:${port}` },
    gateways: createGateways(devSettings(standIns, port)),
    worker: true,
  });
}
