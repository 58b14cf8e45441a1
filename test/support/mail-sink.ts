/** A real SMTP server on loopback that keeps what it receives. */
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { waitUntil } from './wait-until';

export interface ReceivedEmail {
  /** The envelope's recipients. */
  to: string[];
  subject: string;
  text: string;
  html: string;
}

export interface MailSink {
  port: number;
  messages: ReceivedEmail[];
  /** Resolves with the first matching message, also one that has already arrived. */
  waitForMessage(isMatch: (message: ReceivedEmail) => boolean): Promise<ReceivedEmail>;
  stop(): Promise<void>;
  /** Listens again on the same port. */
  start(): Promise<void>;
}

async function startSmtpServer(port: number, messages: ReceivedEmail[]): Promise<SMTPServer> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      const to = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        messages.push({ to, subject, text, html: html || '' });
        callback();
      }, callback);
    },
  });
  // A client that is killed resets its connection, which the server reports as an error.
  server.on('error', () => {});
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}

export async function startMailSink(): Promise<MailSink> {
  const messages: ReceivedEmail[] = [];
  let server = await startSmtpServer(0, messages);
  const { port } = server.server.address() as AddressInfo;
  return {
    port,
    messages,
    waitForMessage: (isMatch) => waitUntil(() => messages.find(isMatch)),
    stop: () => new Promise((resolve) => server.close(resolve)),
    async start() {
      server = await startSmtpServer(port, messages);
    },
  };
}
