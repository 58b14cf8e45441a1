import type { Database } from '@drying/server/database/schema';
import {
  listFirmwareReleases,
  publishFirmware,
} from '@drying/server/modules/firmware/firmware-service';
import { SIMULATED_DEHUMIDIFIER_MODEL } from './simulated-dehumidifier';
import { createFirmwareImage } from './simulated-firmware';

const DEMO_VERSION = '2.4.0';
const DEMO_IMAGE_BYTE_COUNT = 48 * 1024;

/** Publishes an update for the simulated dehumidifiers, unless their model has a release. */
export async function publishDemoFirmware(database: Database): Promise<void> {
  const model = SIMULATED_DEHUMIDIFIER_MODEL;
  if ((await listFirmwareReleases(database, model)).length > 0) return;
  const image = createFirmwareImage(DEMO_VERSION, DEMO_IMAGE_BYTE_COUNT);
  await publishFirmware(database, { model, version: DEMO_VERSION, image, publishedAt: new Date() });
}
