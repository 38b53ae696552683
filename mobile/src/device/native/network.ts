import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../network';
import { createReachability } from '../reachability';

/**
 * NetInfo only says when the connection changes. On Android its `isInternetReachable` is the system's
 * verdict whatever it is configured to ask, and that is false while only the domestic network works.
 */
export function createNetwork(apiUrl: string): Network {
  const network = createReachability(apiUrl);
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(network.recheck);
  return network;
}
