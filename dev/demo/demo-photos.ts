import type { TestUser } from '../../test/support/api-client';
import { putPhotoFile } from '../../test/support/photo-files';
import { DEMO_JOBS } from './demo-jobs';
import { shiftOperationToPresent } from './demo-time';
import { drawDemoPhoto, type PhotoScene } from './draw-demo-photo';
import { createOperation, type JobIds } from './job-operations';

/** Small, because every screen test seeds the closed job's photos. */
const CLOSED_JOB_PHOTO_SIZE_PX = 640;
const OPEN_JOB_PHOTO_SIZE_PX = 1200;

interface DemoPhoto {
  room: string;
  visitIndex: number;
  pointNumber?: number;
  takenAt: string;
  caption: string;
  scene: PhotoScene;
}

interface SeedTarget {
  server: { url: string };
  user: TestUser;
  job: JobIds;
  now: Date;
}

const DEN = { wall: 'cream', floor: 'oak' } as const;
const LAUNDRY = { wall: 'slate', floor: 'tile' } as const;
const REC_ROOM = { wall: 'sage', floor: 'slab' } as const;

const MAPLE_PHOTOS: DemoPhoto[] = [
  {
    room: 'Laundry',
    visitIndex: 0,
    takenAt: '2026-10-05T15:04:00-05:00',
    caption: 'Standing water where the washer stood',
    scene: { ...LAUNDRY, subjects: ['stain'] },
  },
  {
    room: 'Den',
    visitIndex: 0,
    takenAt: '2026-10-05T15:09:00-05:00',
    caption: 'Water wicked 14 in up the north wall',
    scene: { ...DEN, subjects: ['stain'] },
  },
  {
    room: 'Den',
    visitIndex: 0,
    pointNumber: 1,
    takenAt: '2026-10-05T15:12:00-05:00',
    caption: 'First reading',
    scene: { ...DEN, subjects: ['stain', 'meter'], isPortrait: true },
  },
  {
    room: 'Rec room',
    visitIndex: 0,
    takenAt: '2026-10-05T15:31:00-05:00',
    caption: 'Seepage from the floor above',
    scene: { ...REC_ROOM, subjects: ['stain'] },
  },
  {
    room: 'Den',
    visitIndex: 0,
    takenAt: '2026-10-05T16:20:00-05:00',
    caption: '',
    scene: { ...DEN, subjects: ['dehumidifier', 'airMover'] },
  },
  {
    room: 'Laundry',
    visitIndex: 1,
    takenAt: '2026-10-06T09:18:00-05:00',
    caption: 'Air mover aimed at the washer wall',
    scene: { ...LAUNDRY, subjects: ['airMover'], isPortrait: true },
  },
  {
    room: 'Rec room',
    visitIndex: 2,
    pointNumber: 8,
    takenAt: '2026-10-07T09:48:00-05:00',
    caption: 'Drywall cut out to 2 ft',
    scene: { ...REC_ROOM, subjects: ['floodCut'] },
  },
  {
    room: 'Rec room',
    visitIndex: 2,
    takenAt: '2026-10-07T09:55:00-05:00',
    caption: 'Drying the open wall cavity',
    scene: { ...REC_ROOM, subjects: ['floodCut', 'dehumidifier', 'airMover'] },
  },
];

async function seedPhoto(
  { server, user, job, now }: SeedTarget,
  photo: DemoPhoto,
  sizePx: number,
): Promise<void> {
  const operation = createOperation('photos', photo.takenAt, {
    job_id: job.id,
    room_id: job.getRoomId(photo.room),
    moisture_point_id: photo.pointNumber === undefined ? null : job.getPointId(photo.pointNumber),
    visit_id: job.getVisitId(photo.visitIndex),
    caption: photo.caption,
    taken_at: photo.takenAt,
  });
  const [content] = await Promise.all([
    drawDemoPhoto(photo.scene, sizePx),
    user.save(shiftOperationToPresent(operation, now)),
  ]);
  const { ok, status } = await putPhotoFile(server, user, operation.payload.id, content);
  if (!ok) throw new Error(`PUT /photos/:id/file answered status ${status}`);
}

/** One photo of each room, which the audit asks for. */
export async function seedClosedJobPhotos(target: SeedTarget): Promise<void> {
  const { chambers, job, visits } = DEMO_JOBS.dodge;
  for (const room of chambers.flatMap(({ rooms }) => rooms)) {
    const photo: DemoPhoto = {
      room: room.name,
      visitIndex: 0,
      takenAt: visits[0]?.visited_at ?? job.start_date,
      caption: 'Wet floor and wall on arrival',
      scene: { wall: 'white', floor: 'tile', subjects: ['stain'] },
    };
    await seedPhoto(target, photo, CLOSED_JOB_PHOTO_SIZE_PX);
  }
}

/** Not part of `seedDemoCompany`, since screen tests do not need them. */
export async function seedMaplePhotos(target: SeedTarget): Promise<void> {
  await Promise.all(MAPLE_PHOTOS.map((photo) => seedPhoto(target, photo, OPEN_JOB_PHOTO_SIZE_PX)));
}
