/** Adds file storage and the photo transfers to a phone without screens. */
import { randomUUID } from 'node:crypto';
import { addPhoto } from '@drying/mobile/src/features/photos/photo-repository';
import {
  getPhotoTransfers,
  runPhotoTransfers,
} from '@drying/mobile/src/features/photos/photo-transfers';
import type { FilePath } from '@drying/mobile/src/platform/files';
import type { Images, PickedImage } from '@drying/mobile/src/platform/images';
import { createFakeFiles, type FileBytes } from '../../dev/fakes/fake-files';
import type { TestPhone } from './test-phone';

/** The files outlive `phone.restart()`. Downscaling passes the bytes through unchanged. */
export function createPhotoPhone(phone: TestPhone) {
  const fileContents = new Map<FilePath, FileBytes>();
  const files = createFakeFiles(
    {
      get: (path) => fileContents.get(path),
      getUri: (path) => path,
      listPaths: () => [...fileContents.keys()],
      set: async (path, bytes) => void fileContents.set(path, bytes),
      delete: async (path) => void fileContents.delete(path),
    },
    phone.services.fetch,
  );
  const images = {
    async downscale({ uri }: PickedImage) {
      const path: FilePath = `cache/${randomUUID()}`;
      await files.write(path, await files.readBytes(uri as FilePath));
      return { path };
    },
  } as unknown as Images;
  const services = { ...phone.services, files, images };

  return {
    phone,
    services,
    fileContents,
    getUploads: () => getPhotoTransfers(phone.session, files).uploads,
    /** Returns the photo's id. */
    async addPhoto(jobId: string, content: Uint8Array, values = {}) {
      const uri: FilePath = `cache/${randomUUID()}`;
      await files.write(uri, content);
      const row = { job_id: jobId, taken_at: phone.session.clock.getTimestamp(), ...values };
      return addPhoto(phone.session, services, { uri }, row).finally(() => files.delete(uri));
    },
    /** What background fetch does. */
    async syncAndTransfer() {
      await phone.sync();
      await runPhotoTransfers(phone.session, files);
    },
  };
}
