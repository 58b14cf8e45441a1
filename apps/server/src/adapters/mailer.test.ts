/** Node reads NODE_EXTRA_CA_CERTS at start, so each email is sent from a process of its own. */
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, it, onTestFinished } from 'vitest';

const runProgram = promisify(execFile);
const CREDENTIALS = { user: 'alerts', password: 'smtp password' };
const SEND_SCRIPT = `
  require('./mailer.ts')
    .createSmtpMailer(JSON.parse(process.argv[1]))
    .send({ to: 'dana@example.com', subject: 'Test', text: 'Test' });
`;

const directory = await mkdtemp(path.join(tmpdir(), 'drying-tls-'));
const [keyPath, certificatePath] = ['key.pem', 'cert.pem'].map((name) =>
  path.join(directory, name),
);
await runProgram('openssl', [
  ...'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1'.split(
    ' ',
  ),
  ...['-keyout', keyPath, '-out', certificatePath],
]);
afterAll(() => rm(directory, { recursive: true }));

async function startMailServer(options = {}) {
  const logins = [];
  const recipients = [];
  const server = new SMTPServer({
    key: await readFile(keyPath),
    cert: await readFile(certificatePath),
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ username, password }, session, callback) {
      logins.push({ user: username, password, isEncrypted: session.secure });
      callback(null, { user: username });
    },
    onData(stream, session, callback) {
      recipients.push(session.envelope.rcptTo[0].address);
      stream.on('end', callback).resume();
    },
    ...options,
  });
  // A client that distrusts the certificate resets its connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  return { port: server.server.address().port, logins, recipients };
}

function sendEmail(port: number, env = { NODE_EXTRA_CA_CERTS: certificatePath }) {
  const settings = { host: '127.0.0.1', port, from: 'a@example.com', credentials: CREDENTIALS };
  const nodeArguments = ['--import', 'tsx', '--eval', SEND_SCRIPT, JSON.stringify(settings)];
  return runProgram(process.execPath, nodeArguments, { cwd: import.meta.dirname, env });
}

it('signs in after STARTTLS and delivers', async () => {
  const { port, logins, recipients } = await startMailServer();

  await sendEmail(port);

  expect(logins).toEqual([{ ...CREDENTIALS, isEncrypted: true }]);
  expect(recipients).toEqual(['dana@example.com']);
});

it('sends no password to a server without STARTTLS', async () => {
  const { port, logins } = await startMailServer({ disabledCommands: ['STARTTLS'] });

  await expect(sendEmail(port)).rejects.toThrow(/STARTTLS/);
  expect(logins).toEqual([]);
});

it('sends no password to a server with an untrusted certificate', async () => {
  const { port, logins } = await startMailServer();

  await expect(sendEmail(port, {})).rejects.toThrow(/self-signed certificate/);
  expect(logins).toEqual([]);
});
