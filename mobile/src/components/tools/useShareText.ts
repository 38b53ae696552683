import { useDevice } from '../../device';
import { toolStrings } from '../../strings/tools';
import { useDigits, useToast } from '../common';

/** Shares text in the user's digits, and says so if that fails. */
export function useShareText(): (text: string) => void {
  const { sharing } = useDevice();
  const digits = useDigits();
  const toast = useToast();
  return (text) =>
    void sharing.share(digits(text)).catch(() => toast(toolStrings.result.shareFailed, { kind: 'error' }));
}
