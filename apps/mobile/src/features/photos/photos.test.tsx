import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { SAMPLE_IMAGE } from '../../../../../test/support/fake-hardware';
import { fill, navigate, press } from '../../../../../test/support/interactions';
import { saveJob, saveRow } from '../../../../../test/support/job-operations';
import { putPhotoFile } from '../../../../../test/support/photo-files';
import { createCompany, launchApp } from '../../../../../test/support/render-app';
import { server } from '../../../../../test/support/server-process';
import { runBackgroundSync } from '../../background/run-background-sync';
import { closeAuthManager } from '../../session/auth-manager';

async function createJob() {
  const admin = await createCompany();
  const job = await saveJob(admin);
  const jobId = job.job_id;
  const roomId = await saveRow(admin, 'rooms', { ...job, name: 'Den' });
  return {
    admin,
    job,
    jobId,
    roomId,
    galleryPath: `/jobs/${jobId}/photos`,
    pullPhotos: async () => (await admin.pull(jobId)).photos ?? [],
    async savePhoto(values = {}) {
      const photoId = await saveRow(admin, 'photos', { job_id: jobId, ...values });
      await putPhotoFile(server, admin, photoId, SAMPLE_IMAGE);
      return photoId;
    },
  };
}

async function takePhoto(phone) {
  phone.pickerQueues.images.push(SAMPLE_IMAGE);
  await press('Take photo');
}

const UPLOADED = { uploaded_at: expect.any(String) };

describe('adding photos', () => {
  it('uploads a camera photo to the selected room, with its author', async () => {
    const { admin, galleryPath, roomId, pullPhotos } = await createJob();
    const phone = await launchApp(admin, galleryPath);

    await press('Den');
    await takePhoto(phone);

    await waitFor(async () =>
      expect(await pullPhotos()).toMatchObject([
        { ...UPLOADED, room_id: roomId, user_id: admin.user.id },
      ]),
    );
    expect(await screen.findByLabelText('Photo, Den')).toBeOnTheScreen();
  });

  it('files the photo of a point under its room too', async () => {
    const { admin, job, jobId, roomId, pullPhotos } = await createJob();
    const pointId = await saveRow(admin, 'moisture_points', { ...job, room_id: roomId });
    const phone = await launchApp(admin, `/jobs/${jobId}/points/${pointId}`);

    await takePhoto(phone);

    expect(await screen.findByText('Photos · 1')).toBeOnTheScreen();
    await phone.sync();
    expect(await pullPhotos()).toMatchObject([{ moisture_point_id: pointId, room_id: roomId }]);
  });

  it('offers Settings after the camera was denied', async () => {
    const { admin, galleryPath } = await createJob();
    const phone = await launchApp(admin, galleryPath);
    phone.device.permissions.camera.status = 'denied';

    await press('Take photo');

    expect(await phone.answerDialog('Open Settings')).toMatchObject({
      title: 'Camera access is off',
    });
    await waitFor(() => expect(phone.calls.settingsOpenCount).toBe(1));
  });

  it('says that the phone is full, and keeps the earlier photo', async () => {
    const { admin, galleryPath } = await createJob();
    const phone = await launchApp(admin, galleryPath);
    await takePhoto(phone);
    await screen.findByText('Photo saved');
    phone.settings.isDiskFull = true;

    await takePhoto(phone);

    expect(await screen.findByText(/This phone is out of storage/)).toBeOnTheScreen();
    expect(screen.getByText(/· 1 photo$/)).toBeOnTheScreen();
  });

  it('shows why the server refused a file', async () => {
    const { admin, galleryPath } = await createJob();
    const phone = await launchApp(admin, galleryPath);
    phone.pickerQueues.images.push(Buffer.from('not an image'));

    await press('Add photos from library');

    expect(await screen.findByText('The file is not a JPEG or PNG photo.')).toBeOnTheScreen();
  });
});

it("counts a photo that is not uploaded in its job's pending badge", async () => {
  const { admin, galleryPath } = await createJob();
  const phone = await launchApp(admin, galleryPath);
  phone.pickerQueues.images.push(Buffer.from('not an image'));
  await press('Add photos from library');
  await screen.findByText('1 photo could not be uploaded');

  await navigate('/');

  expect(await screen.findByText(/^1 to /)).toBeOnTheScreen();
});

describe('without a connection', () => {
  async function addPhotosOffline() {
    const fixture = await createJob();
    const phone = await launchApp(fixture.admin, fixture.galleryPath);
    phone.setOnline(false);
    phone.pickerQueues.images.push(SAMPLE_IMAGE, SAMPLE_IMAGE);
    await press('Add photos from library');
    await screen.findByText('2 photos will upload when there is a connection.');
    return { ...fixture, phone };
  }

  it('counts the photos on the Company tab', async () => {
    await addPhotosOffline();

    await navigate('/company');

    expect(await screen.findByText('2 saves and 2 photos to upload')).toBeOnTheScreen();
  });

  it('uploads them in background fetch', async () => {
    const { phone, pullPhotos } = await addPhotosOffline();
    await phone.kill();
    phone.setOnline(true);

    await runBackgroundSync(phone.services);

    expect(await pullPhotos()).toMatchObject([UPLOADED, UPLOADED]);
    await closeAuthManager(phone.services);
  });

  it('uploads them after a kill and a relaunch', async () => {
    const { phone, pullPhotos } = await addPhotosOffline();

    await phone.kill();
    phone.setOnline(true);
    await phone.launch();

    await waitFor(async () => expect(await pullPhotos()).toMatchObject([UPLOADED, UPLOADED]));
  });
});

describe('the viewer', () => {
  // The native image loader of jest-expo's preset predates the promise that `getSize` expects.
  beforeEach(() => {
    jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(640, 480));
  });

  async function openViewer() {
    const fixture = await createJob();
    await fixture.savePhoto({ caption: 'Older', taken_at: '2026-10-05T20:00:00.000Z' });
    await fixture.savePhoto({ caption: 'Newer', taken_at: '2026-10-06T14:10:00.000Z' });
    const phone = await launchApp(fixture.admin, fixture.galleryPath);
    await press('Photo, Newer');
    await screen.findByText('1 of 2');
    return { ...fixture, phone };
  }

  it('shows the time and author of the next photo', async () => {
    await openViewer();

    await press('Next photo');

    expect(await screen.findByText('Oct 5, 3:00 PM · Dana Reyes')).toBeOnTheScreen();
  });

  it('saves a new caption and room', async () => {
    const { phone, roomId, pullPhotos } = await openViewer();

    await press('Edit caption');
    await fill('Caption', 'North wall');
    await press('Den');
    await press('Save');

    await screen.findByText('North wall');
    await phone.sync();
    expect(await pullPhotos()).toContainEqual(
      expect.objectContaining({ caption: 'North wall', room_id: roomId }),
    );
  });

  it('moves to the next photo after a deletion', async () => {
    const { phone } = await openViewer();

    await press('Delete photo');
    await phone.answerDialog('Delete');

    expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
    expect(screen.getByText('Older')).toBeOnTheScreen();
  });
});

describe('the PDF', () => {
  it("prints a teammate's photo without a connection", async () => {
    const { admin, galleryPath, jobId, savePhoto } = await createJob();
    await savePhoto({ caption: 'North wall' });
    const phone = await launchApp(admin, galleryPath);
    await screen.findByLabelText('Photo, North wall');
    phone.setOnline(false);

    await navigate(`/jobs/${jobId}/report`);
    await press('Share PDF');

    await waitFor(() => expect(phone.calls.sharedFiles).toHaveLength(1));
    expect(phone.calls.printedPdfs).toMatchObject([
      { html: expect.stringMatching(/src="data:image\/jpeg;base64,[^"]+" alt="Photo 1"/) },
    ]);
  });

  it('is printed again with smaller photos when it reaches 20 MB', async () => {
    const { admin, jobId, savePhoto } = await createJob();
    await Promise.all(Array.from({ length: 24 }, () => savePhoto()));
    const phone = await launchApp(admin, `/jobs/${jobId}/report`);
    jest.spyOn(phone.services.files, 'getByteCount').mockResolvedValue(20_000_000);
    const downscale = jest.spyOn(phone.services.images, 'downscale');

    await press('Share PDF');

    await waitFor(() => expect(phone.calls.sharedFiles).toHaveLength(1));
    expect(downscale.mock.calls.map(([, options]) => options.maxSizePx)).toEqual(
      Array(24).fill(500),
    );
  });
});
