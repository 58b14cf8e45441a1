/** The child process of server-process.ts. Jest's sandbox cannot load the server's ES modules. */
import { TASK_HANDLERS } from '@drying/server/tasks/task-list';
import { publishDemoFirmware } from '../../../dev/equipment/demo-firmware';
import { startTestServer } from '../test-server';

export type ServerCommand =
  | { name: 'get_url' }
  | { name: 'set_time'; timestamp: string }
  | { name: 'list_emails' }
  | { name: 'run_task'; taskName: string }
  | { name: 'publish_demo_firmware' }
  | { name: 'stop' }
  | { name: 'start' };

export interface ServerReply {
  commandId: number;
  result?: unknown;
  error?: string;
}

const serverStarted = startTestServer();

async function runCommand(command: ServerCommand): Promise<unknown> {
  const server = await serverStarted;
  switch (command.name) {
    case 'get_url':
      return server.url;
    case 'set_time':
      return server.clock.set(command.timestamp);
    case 'list_emails':
      return server.mailSink.messages;
    case 'run_task':
      return TASK_HANDLERS[command.taskName](server.context, {});
    case 'publish_demo_firmware':
      return publishDemoFirmware(server.context.database);
    case 'stop':
      return server.stop();
    case 'start':
      return server.start();
  }
}

process.on('message', ({ commandId, command }) =>
  runCommand(command).then(
    (result) => process.send({ commandId, result }),
    (error) => process.send({ commandId, error: String(error) }),
  ),
);

// The channel also closes when the test process crashes, so no database is left behind.
process.on('disconnect', async () => {
  await (await serverStarted).close();
  process.exit();
});
