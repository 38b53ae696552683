import { createTransport } from 'nodemailer';
import { SECOND } from '../clock';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  headers?: Record<string, string>;
}

export interface MailGateway {
  /** Resolves once the mail server has taken the message. */
  send(mail: Mail): Promise<void>;
}

// Nodemailer's own are minutes long, and someone is waiting for their code.
const timeouts = { connectionTimeout: 5 * SECOND, greetingTimeout: 5 * SECOND, socketTimeout: 10 * SECOND };

export function createSmtpGateway({ smtpUrl, mailFrom }: Settings): MailGateway {
  const transport = createTransport({ url: smtpUrl, ...timeouts }, { from: mailFrom });
  return {
    async send(mail) {
      await transport.sendMail(mail).catch((error: Error) => {
        // This goes to the log, and a mail server's answer may quote the recipient.
        throw new Error(`SMTP failed: ${error.message.replaceAll(mail.to, 'the recipient')}`);
      });
    },
  };
}
