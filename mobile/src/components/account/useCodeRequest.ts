import { accountRoutes, limits } from '@pargar/contract';
import { useWrite, type Writer } from '../../hooks/useWrite';

export type Channel = 'phone' | 'email';
/** What a code proves: that someone may sign in, or that a member's new contact is theirs. */
export type CodePurpose = 'signIn' | 'contact';

export interface SentCode {
  channel: Channel;
  address: string;
  /** When another may be asked for, in milliseconds since the epoch. */
  resendAt: number;
}

interface CodeRequest extends Omit<Writer<typeof accountRoutes.requestEmailCode>, 'send'> {
  send: (address: string) => Promise<SentCode | null>;
}

export function useCodeRequest(purpose: CodePurpose, channel: Channel, done?: string): CodeRequest {
  const options = { done, inlineError: true, refetch: false } as const;
  const byPhone = useWrite(accountRoutes.requestPhoneCode, options);
  const byEmail = useWrite(accountRoutes.requestEmailCode, options);
  const forContact = useWrite(accountRoutes.requestContactCode, options);
  const [toPhone, toEmail] = purpose === 'signIn' ? [byPhone, byEmail] : [forContact, forContact];

  async function send(address: string): Promise<SentCode | null> {
    const sent = (waitSec: number): SentCode => ({ channel, address, resendAt: Date.now() + waitSec * 1000 });
    const outcome = await (channel === 'phone'
      ? toPhone.send({ body: { phone: address } })
      : toEmail.send({ body: { email: address } }));
    if (outcome.ok) return sent(outcome.reply.resendInSec);
    // So short a wait means that a code has just gone out, before the screen was closed or its reply was lost.
    const { code, retryAfterSec = Infinity } = outcome.failure;
    return code === 'rate_limited' && retryAfterSec <= limits.codeResendSeconds ? sent(retryAfterSec) : null;
  }

  return { ...(channel === 'phone' ? toPhone : toEmail), send };
}
