/** The entry point of `npm run operator -- <command>`. */
import { readDatabaseUrl } from './configuration';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { describeError } from './describe-error';
import { OPERATOR_COMMANDS } from './operator/commands';

function formatUsage(): string {
  const lines = OPERATOR_COMMANDS.map(
    ({ name, parameters, description }) =>
      `  ${[name, ...parameters].join(' ')}\n      ${description}`,
  );
  return ['Usage: npm run operator -- <command>', '', ...lines].join('\n');
}

async function runCommand([commandName, ...commandArguments]: string[]): Promise<void> {
  const command = OPERATOR_COMMANDS.find(({ name }) => name === commandName);
  if (command?.parameters.length !== commandArguments.length) throw new Error(formatUsage());

  const connection = connectDatabase(readDatabaseUrl(process.env), (error) =>
    console.error(describeError(error)),
  );
  try {
    await migrateDatabase(connection);
    console.log(await command.run(connection, commandArguments));
  } finally {
    await connection.pool.end();
  }
}

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
