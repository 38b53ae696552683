import type { Network } from '../../../mobile/src/device';
import { createReachability } from '../../../mobile/src/device/reachability';

export function createNetwork(apiUrl: string): Network {
  const network = createReachability(apiUrl);
  window.addEventListener('online', network.recheck);
  window.addEventListener('offline', network.recheck);
  return network;
}
