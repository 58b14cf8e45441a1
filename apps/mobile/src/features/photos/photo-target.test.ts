import { expect, it } from 'vitest';
import { getTakenAt } from './photo-target';

const NOW = '2026-10-07T15:20:00.000Z';

it.each([
  ["the camera's time in the job's zone", '2026:10:05 14:03:11', '2026-10-05T19:03:11.000Z'],
  ['the present without EXIF data', undefined, NOW],
  ['the present for an unset camera clock', '0000:00:00 00:00:00', NOW],
  ['the present for a time in the future', '2027:01:01 08:00:00', NOW],
])('dates a photo with %s', (_name, exifTime, expected) => {
  expect(getTakenAt({ uri: 'file:///1.jpg', exifTime }, 'America/Chicago', NOW)).toBe(expected);
});
