/**
 * The real server for a Jest file. Importing this module starts it, with a temporary database,
 * while Jest is still loading the app. Each test begins at `DEMO_NOW`.
 */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { Duration, type DurationLike } from 'luxon';
import { DEMO_NOW } from '../../dev/demo/demo-time';
import type { ServerCommand, ServerReply } from './jest/server-child';
import type { ReceivedEmail } from './mail-sink';

const child = fork(path.join(__dirname, 'jest/dist/server-child.mjs'), { execArgv: [] });
const exited = once(child, 'exit');
// `afterAll` does not run when a test file fails to load, and Jest must still exit.
child.unref();
child.channel.unref();
const replyHandlers = new Map<number, (reply: ServerReply) => void>();
let clockOffsetMs = 0;

child.on('message', (reply: ServerReply) => replyHandlers.get(reply.commandId)(reply));

function sendCommand<Result>(command: ServerCommand): Promise<Result> {
  return new Promise((resolve, reject) => {
    const commandId = replyHandlers.size;
    replyHandlers.set(commandId, ({ result, error }) =>
      error ? reject(new Error(error)) : resolve(result as Result),
    );
    child.send({ commandId, command });
    void exited.then(([code]) => reject(new Error(`The server process exited with code ${code}`)));
  });
}

export const server = {
  url: '',
  /** The time of the server and of every phone. It runs on from where it was set. */
  now: () => new Date(Date.now() + clockOffsetMs),
  async setTime(timestamp: string) {
    await sendCommand({ name: 'set_time', timestamp });
    clockOffsetMs = Date.parse(timestamp) - Date.now();
  },
  advanceTime(duration: DurationLike) {
    const time = server.now().getTime() + Duration.fromDurationLike(duration).toMillis();
    return server.setTime(new Date(time).toISOString());
  },
  /** Every email that the mail sink has received during this test file. */
  listEmails: () => sendCommand<ReceivedEmail[]>({ name: 'list_emails' }),
  /** Runs a scheduled task now, by its name in the server's task list. */
  runTask: (taskName: string) => sendCommand({ name: 'run_task', taskName }),
  publishDemoFirmware: () => sendCommand({ name: 'publish_demo_firmware' }),
  stop: () => sendCommand({ name: 'stop' }),
  start: () => sendCommand({ name: 'start' }),
};

beforeAll(async () => {
  server.url = await sendCommand({ name: 'get_url' });
});

beforeEach(() => server.setTime(DEMO_NOW));

afterAll(async () => {
  if (child.connected) child.disconnect();
  await exited;
});
