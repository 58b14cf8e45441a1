import { describe, expect, it, vi } from 'vitest';
import { savePhoneJob } from '../../../../../test/support/phone-changes';
import { setUpPhoneTests } from '../../../../../test/support/phone-team';
import { createPhotoPhone } from '../../../../../test/support/photo-phone';
import { openPicker, recoverPhotos, saveImages } from './photo-capture';
import { getPhotoPath } from './photo-paths';

const { createAdminPhone } = setUpPhoneTests();
const IMAGE = { uri: 'cache/camera.jpeg' } as const;

async function createFixture() {
  const { phone } = await createAdminPhone();
  const { job_id } = await savePhoneJob(phone);
  const { services, fileContents } = createPhotoPhone(phone);
  await services.files.write(IMAGE.uri, 'image');
  const destination = { references: { job_id }, timeZone: 'America/Chicago' };

  /** Restarts the phone when `start` calls its argument, a function that never resolves. */
  async function killDuring(start: (block: () => Promise<never>) => unknown) {
    await new Promise<void>((resolve) => {
      start(() => new Promise(() => resolve()));
    });
    await phone.restart();
  }

  /** Restarts the phone after `save` has written the original, and before the thumbnail. */
  function killDuringSave(save: (blockingServices: typeof services) => unknown) {
    return killDuring((block) => {
      const downscale = vi.fn(block as typeof services.images.downscale);
      downscale.mockImplementationOnce(services.images.downscale);
      save({ ...services, images: { ...services.images, downscale } });
    });
  }

  return {
    phone,
    services,
    destination,
    killDuring,
    killDuringSave,
    saveImage: (saveServices = services) =>
      saveImages(phone.session, saveServices, [IMAGE], destination),
    recover: (saveServices = services) => recoverPhotos(phone.session, saveServices),
    listPhotos: () => phone.database.findRows('photos', 'true'),
    listDurablePaths: () => [...fileContents.keys()].filter((path) => path.startsWith('durable/')),
  };
}

describe('a kill while the camera is open', () => {
  it('saves the pending photo to its job at the next launch', async () => {
    const { phone, services, destination, killDuring, recover, listPhotos } = await createFixture();
    await killDuring((block) => openPicker(phone.session, destination, block));
    services.images.getPendingImages = async () => [IMAGE];

    await recover();

    expect(await listPhotos()).toMatchObject([destination.references]);
  });

  it("does not take another picker's image for a photo", async () => {
    const { phone, services, destination, recover, listPhotos } = await createFixture();
    await openPicker(phone.session, destination, async () => []);
    await phone.restart();
    services.images.getPendingImages = async () => [IMAGE];

    await recover();

    expect(await listPhotos()).toEqual([]);
  });
});

describe("a kill between a photo's file and its row", () => {
  it('finishes the save at the next launch, with no unused file', async () => {
    const { phone, killDuringSave, saveImage, recover, listPhotos, listDurablePaths } =
      await createFixture();
    await killDuringSave(saveImage);

    await recover();

    const [{ id }] = await listPhotos();
    expect(listDurablePaths()).toEqual([
      getPhotoPath(phone.session.user.id, id, 'original'),
      getPhotoPath(phone.session.user.id, id, 'thumbnail'),
    ]);
  });

  it('reports a failure and deletes the files when the second attempt is killed too', async () => {
    const { killDuringSave, saveImage, recover, listDurablePaths } = await createFixture();
    await killDuringSave(saveImage);
    await killDuringSave(recover);

    expect((await recover()).errors).toHaveLength(1);
    expect(listDurablePaths()).toEqual([]);
  });
});

it('recovers nothing after a completed save', async () => {
  const { phone, saveImage, recover } = await createFixture();
  await saveImage();
  await phone.restart();

  expect(await recover()).toEqual({ imageCount: 0, errors: [] });
});
