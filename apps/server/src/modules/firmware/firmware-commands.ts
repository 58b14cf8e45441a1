import { readFile } from 'node:fs/promises';
import type { OperatorCommand } from '../../operator/commands';
import { deleteRelease } from './firmware-repository';
import { publishFirmware } from './firmware-service';

export const PUBLISH_FIRMWARE_COMMAND: OperatorCommand = {
  name: 'publish-firmware',
  parameters: ['<model>', '<version>', '<image file>'],
  description: 'Offer a firmware image to every unit of a model.',
  async run({ database }, [model = '', version = '', filePath = '']) {
    const image = await readFile(filePath);
    const upload = { model, version, image, publishedAt: new Date() };
    const { size_bytes, sha256 } = await publishFirmware(database, upload);
    return `Published ${model} ${version}: ${size_bytes} bytes, SHA-256 ${sha256}`;
  },
};

export const WITHDRAW_FIRMWARE_COMMAND: OperatorCommand = {
  name: 'withdraw-firmware',
  parameters: ['<model>', '<version>'],
  description: 'Stop offering a firmware release. Units that have it keep it.',
  async run({ database }, [model = '', version = '']) {
    if (!(await deleteRelease(database, model, version))) {
      throw new RangeError(`version ${version} of model ${model} is not published`);
    }
    return `Withdrew ${model} ${version}`;
  },
};
