import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { FastifyInstance } from 'fastify';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { html, htmlPage } from '../../server/src/http/html';

const MAX_MESSAGES = 200;

export interface CaughtMessage {
  channel: 'e-mail' | 'SMS';
  to: string;
  subject?: string;
  text: string;
}

export interface Catcher {
  smtpUrl: string;
  /** Newest first. */
  messages: CaughtMessage[];
}

function inboxPage(messages: CaughtMessage[]): string {
  const cards = messages.map(
    ({ channel, to, subject = '', text }) =>
      html`<article>
        <small dir="ltr">${channel} → ${to}</small>
        <h2>${subject}</h2>
        <p>${text}</p>
      </article>`,
  );
  return htmlPage({
    title: 'پیام‌های فرستاده‌شده',
    head: html`<meta http-equiv="refresh" content="3" />`,
    body: html`<h1>ایمیل‌ها و پیامک‌ها</h1>
      ${cards.length > 0 ? cards : html`<p>هنوز پیامی فرستاده نشده است.</p>`}`,
  });
}

/** Plays the mail server and the SMS panel, and shows what they were given at `/` and `/messages`. */
export async function addCatcher(
  app: FastifyInstance,
  onMessage?: (message: CaughtMessage) => void,
): Promise<Catcher> {
  const messages: CaughtMessage[] = [];
  function keep(message: CaughtMessage): void {
    messages.unshift(message);
    messages.splice(MAX_MESSAGES);
    onMessage?.(message);
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(({ subject, text = '' }) => {
          for (const { address } of envelope.rcptTo) keep({ channel: 'e-mail', to: address, subject, text });
          done();
        }, done);
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  app.addHook('onClose', (_, done) => smtp.close(() => done()));

  app.post<{ Body: { to: string; text: string } }>('/sms', ({ body: { to, text } }) => {
    keep({ channel: 'SMS', to, text });
    return { status: 'sent' };
  });
  app.get('/messages', () => messages);
  app.get('/', (_, reply) => reply.type('text/html; charset=utf-8').send(inboxPage(messages)));

  return { smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`, messages };
}
