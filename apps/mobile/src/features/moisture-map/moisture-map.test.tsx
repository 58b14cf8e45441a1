import { fireEvent, screen } from '@testing-library/react-native';
import { drag } from '../../../../../test/support/drag';
import { press } from '../../../../../test/support/interactions';
import { saveJob, saveRow } from '../../../../../test/support/job-operations';
import {
  createCompany,
  createDemoCompany,
  launchApp,
} from '../../../../../test/support/render-app';

/** Draws a 12 × 10 ft room at 20 pixels a foot, with its top left corner at (22, 22). */
const CANVAS_WIDTH = 284;

async function openMap(user, jobId: string, roomId: string) {
  const phone = await launchApp(user, `/jobs/${jobId}/rooms/${roomId}/map`);
  fireEvent(await screen.findByTestId('map-canvas'), 'layout', {
    nativeEvent: { layout: { width: CANVAS_WIDTH } },
  });
  return phone;
}

async function launchOnRoom(...points: object[]) {
  const admin = await createCompany();
  const ids = await saveJob(admin);
  const room_id = await saveRow(admin, 'rooms', ids);
  for (const point of points)
    await saveRow(admin, 'moisture_points', { ...ids, room_id, ...point });
  const phone = await openMap(admin, ids.job_id, room_id);
  async function pullRows() {
    await phone.sync();
    return admin.pull(ids.job_id);
  }
  return { pullRows };
}

describe('the moisture map', () => {
  it('places each new point with one tap', async () => {
    const { pullRows } = await launchOnRoom({ point_number: 1 }, { point_number: 2 });

    await press('Place');
    await drag('map-drag', [[122, 26]]);
    await screen.findByText(/^Tap or drag to place point 2/);
    await drag('map-drag', [[222, 122]]);

    await screen.findByLabelText(/^Point 2,/);
    expect((await pullRows()).moisture_points).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ point_number: 1, x_ft: 5, y_ft: 0 }),
        expect.objectContaining({ point_number: 2, x_ft: 10, y_ft: 5 }),
      ]),
    );
  });

  it('moves the dragged point instead of the selected one', async () => {
    await launchOnRoom(
      { point_number: 1, x_ft: 0, y_ft: 0 },
      { point_number: 2, x_ft: 5, y_ft: 5 },
    );

    await press('Move points');
    await drag('map-drag', [
      [125, 120],
      [280, 62],
    ]);

    expect(
      await screen.findByLabelText(/^Point 2, .* on the right wall, 2 ft from the top wall$/),
    ).toBeOnTheScreen();
  });

  it('places a point without a gesture', async () => {
    await launchOnRoom({ point_number: 1 });

    await press('Place');
    await press('Put point 1 at: Left wall');

    expect(
      await screen.findByLabelText(/^Point 1, .* on the left wall, 5 ft from the top wall$/),
    ).toBeOnTheScreen();
  });

  it('makes a drawn area the wet floor only when it is accepted', async () => {
    const { pullRows } = await launchOnRoom();
    await press('Draw wet area');
    await drag('map-drag', [
      [10, 10],
      [182, 132],
    ]);
    await screen.findByText('44 ft² drawn');
    expect((await pullRows()).rooms[0].wet_floor_ft2).toBeNull();

    await press('Use 44 ft²');

    await screen.findByText('The sizing worksheet uses 44 ft² of wet floor.');
    expect((await pullRows()).rooms[0].wet_floor_ft2).toBe(44);
  });

  it('shows each point as it stood on the chosen day', async () => {
    const { admin, jobs } = await createDemoCompany();
    await openMap(admin, jobs.maple.id, jobs.maple.getRoomId('Rec room'));
    await screen.findByLabelText(/^Point 8, West wall: Removed/);

    await press('Tue, Oct 6');

    expect(screen.getByLabelText(/^Point 8, West wall: Stalled/)).toBeOnTheScreen();
  });
});
