import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { registerCompany, type TestUser } from '../../../../../test/support/api-client';
import { startTestServer, type TestServer } from '../../../../../test/support/test-server';
import { PUBLISH_FIRMWARE_COMMAND, WITHDRAW_FIRMWARE_COMMAND } from './firmware-commands';
import { publishFirmware } from './firmware-service';

const ABC_SHA256 = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  server = await startTestServer();
  user = await registerCompany(server);
});
afterAll(() => server.close());

function publishRelease(model: string, version: string, image: Uint8Array = Buffer.from('abc')) {
  return publishFirmware(server.context.database, {
    model,
    version,
    image,
    publishedAt: new Date(),
  });
}

async function listReleases(model: string) {
  const { body } = await user.request('GET', `/firmware?model=${encodeURIComponent(model)}`);
  return body.releases;
}

describe('GET /firmware', () => {
  it('lists a release with its size and SHA-256', async () => {
    await publishRelease('Model A', '1.0.0');

    expect(await listReleases('Model A')).toMatchObject([
      { model: 'Model A', version: '1.0.0', size_bytes: 3, sha256: ABC_SHA256 },
    ]);
  });

  it('orders versions by number, highest first', async () => {
    for (const version of ['2.9.0', '2.10.0', '1.30']) await publishRelease('Model B', version);

    expect(await listReleases('Model B')).toMatchObject([
      { version: '2.10.0' },
      { version: '2.9.0' },
      { version: '1.30' },
    ]);
  });

  it('matches the model in any letter case', async () => {
    await publishRelease('Model C', '1.0.0');

    expect(await listReleases('MODEL c')).toHaveLength(1);
  });

  it('omits the releases of other models', async () => {
    await publishRelease('Model D', '1.0.0');

    expect(await listReleases('Model D2')).toEqual([]);
  });
});

describe('GET /firmware/:id/file', () => {
  it('returns the published bytes', async () => {
    const { id } = await publishRelease('Model E', '1.0.0', Uint8Array.of(0, 255, 128));

    const response = await fetch(`${server.url}/firmware/${id}/file`, {
      headers: { authorization: `Bearer ${user.token}` },
    });

    expect(new Uint8Array(await response.arrayBuffer())).toEqual(Uint8Array.of(0, 255, 128));
  });

  it('answers 404 for an unknown release', async () => {
    const { status } = await user.request('GET', `/firmware/${crypto.randomUUID()}/file`);

    expect(status).toBe(404);
  });
});

describe('publishFirmware', () => {
  it('refuses to replace a published version', async () => {
    await publishRelease('Model F', '1.0.0');

    await expect(publishRelease('model f', '1.0.0')).rejects.toThrow('is already published');
  });

  it('refuses a version that cannot be ordered', async () => {
    await expect(publishRelease('Model G', 'latest')).rejects.toThrow(
      'version must be numbers separated by dots',
    );
  });

  it.each([0, 4 * 1024 * 1024 + 1])('refuses an image of %i bytes', async (byteCount) => {
    await expect(publishRelease('Model H', '1.0.0', new Uint8Array(byteCount))).rejects.toThrow(
      'size_bytes must be a number from 1 to 4194304',
    );
  });
});

describe('operator commands', () => {
  it('publishes a file and prints its checksum', async () => {
    const directory = await mkdtemp(path.join(tmpdir(), 'firmware-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const filePath = path.join(directory, 'image.bin');
    await writeFile(filePath, 'abc');

    const output = await PUBLISH_FIRMWARE_COMMAND.run(server.context, ['Model I', '3.1', filePath]);

    expect(output).toBe(`Published Model I 3.1: 3 bytes, SHA-256 ${ABC_SHA256}`);
  });

  it('withdraws one release and keeps the others', async () => {
    await publishRelease('Model J', '1.0.0');
    await publishRelease('Model J', '1.1.0');

    await WITHDRAW_FIRMWARE_COMMAND.run(server.context, ['Model J', '1.1.0']);

    expect(await listReleases('Model J')).toMatchObject([{ version: '1.0.0' }]);
  });
});
