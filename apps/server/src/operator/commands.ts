import type { DatabaseConnection } from '../database/connection';
import {
  PUBLISH_FIRMWARE_COMMAND,
  WITHDRAW_FIRMWARE_COMMAND,
} from '../modules/firmware/firmware-commands';
import { IMPORT_ADDRESSES_COMMAND } from '../modules/geocoding/geocoding-commands';
import { replaceSyncEpoch } from '../modules/sync/sync-repository';

export interface OperatorCommand {
  name: string;
  /** The required arguments, as the usage text shows them. */
  parameters: string[];
  description: string;
  /** Runs on a migrated database, and returns the text to print. */
  run(connection: DatabaseConnection, commandArguments: string[]): Promise<string>;
}

export const OPERATOR_COMMANDS: OperatorCommand[] = [
  {
    name: 'replace-sync-epoch',
    parameters: [],
    description: 'Run after restoring a backup, so that phones upload what the backup lacks.',
    run: async ({ database }) => `sync_epoch is now ${await replaceSyncEpoch(database)}`,
  },
  IMPORT_ADDRESSES_COMMAND,
  PUBLISH_FIRMWARE_COMMAND,
  WITHDRAW_FIRMWARE_COMMAND,
];
