import type { ChatMessage, ErrorCode } from '@pargar/contract';
import type { Unsubscribe } from '../../device';
import { messageLeftOutbox, messageRefused, type UnsentMessage } from '../../store/slices/outbox';
import type { CoreServices } from '../coreServices';
import { type Failure, failureOf, isUnanswered } from '../failure';
import type { Link } from './link';

const RETRY_SEC = 5;

const isFinal = (failure: Failure): failure is Failure & { code: ErrorCode } =>
  !isUnanswered(failure) && failure.code !== 'unauthorized' && failure.code !== 'rate_limited';

/** Sends whatever the outbox holds, one message at a time, each until the server takes or refuses it. */
export function flushOutbox(
  { store }: CoreServices,
  link: Link,
  onSent: (message: ChatMessage) => void,
): Unsubscribe {
  let busy = false;
  let pause: ReturnType<typeof setTimeout> | undefined;

  const isOwn = ({ senderId }: UnsentMessage): boolean => senderId === store.getState().session.account?.id;

  async function send(message: UnsentMessage): Promise<void> {
    const { conversationId, clientId, text, mediaUrl } = message;
    try {
      const sent = await link.send('message:send', { conversationId, clientId, text, mediaUrl });
      if (isOwn(message)) onSent(sent);
      store.dispatch(messageLeftOutbox(clientId));
    } catch (error) {
      const failure = failureOf(error);
      if (isFinal(failure)) store.dispatch(messageRefused({ clientId, refusal: failure }));
      else pause = setTimeout(resume, (failure.retryAfterSec ?? RETRY_SEC) * 1000);
    }
  }

  async function flush(): Promise<void> {
    if (busy || pause !== undefined || !link.isConnected()) return;
    const next = store.getState().outbox.find((message) => !message.refusal && isOwn(message));
    if (!next) return;
    busy = true;
    await send(next);
    busy = false;
    void flush();
  }

  function resume(): void {
    clearTimeout(pause);
    pause = undefined;
    void flush();
  }

  const listeners = [store.subscribe(flush), link.onConnect(resume)];
  return () => {
    listeners.forEach((remove) => remove());
    clearTimeout(pause);
  };
}
