import { createTransport } from 'nodemailer';

const IMPLICIT_TLS_PORT = 465;
const SMTP_TIMEOUT_MS = 15_000;

export interface Email {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

export interface Mailer {
  /** Rejects unless the mail server accepted the message. */
  send(email: Email): Promise<void>;
}

export interface SmtpSettings {
  host: string;
  port: number;
  from: string;
  credentials?: { user: string; password: string };
}

export function createSmtpMailer({ host, port, from, credentials }: SmtpSettings): Mailer {
  const transport = createTransport({
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    // A password is never sent unencrypted.
    requireTLS: credentials !== undefined,
    auth: credentials && { user: credentials.user, pass: credentials.password },
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(email) {
      await transport.sendMail({ ...email, from });
    },
  };
}
