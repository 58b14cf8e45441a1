import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeEach, expect, it } from 'vitest';
import { createDiskMediaStorage, type MediaStorage } from './media-storage';

let directory: string;
let storage: MediaStorage;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'drying-media-'));
  storage = createDiskMediaStorage(path.join(directory, 'media'));
  return () => rm(directory, { recursive: true });
});

it('replaces a file and leaves no temporary one', async () => {
  await storage.write('company/logo', Buffer.from('old'));

  await storage.write('company/logo', Buffer.from('new'));

  expect(await storage.read('company/logo')).toEqual(Buffer.from('new'));
  expect(await readdir(path.join(directory, 'media/company'))).toEqual(['logo']);
});

it('returns null for a key without a file', async () => {
  expect(await storage.read('company/logo')).toBeNull();
});

it.each(['', '../outside', 'company/../../outside'])('refuses the key "%s"', async (key) => {
  await expect(storage.write(key, Buffer.from('content'))).rejects.toThrow(RangeError);
});
