import { type LinkedType, sharePath } from '@pargar/contract';
import { useServices } from '../../hooks/useServices';

/** Opens the phone's share sheet with an item's title and the address of its public page. */
export function useShareItem(): (type: LinkedType, id: string, title: string) => Promise<void> {
  const { device, http } = useServices();
  return (type, id, title) => device.sharing.share(`${title}\n${http.resolve(sharePath(type, id))}`);
}
