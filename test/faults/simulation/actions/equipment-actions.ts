/** What users do to the inventory and to placements. */
import { createEquipmentId } from '@drying/domain/identifiers';
import { getOpenPlacements } from '@drying/domain/placements';
import { insertRow, updateRow } from '@drying/mobile/src/database/changes';
import { addUnits, updateUnit } from '@drying/mobile/src/features/inventory/inventory-repository';
import {
  planUnits,
  type Destination,
} from '@drying/mobile/src/features/placements/placement-changes';
import {
  editPlacementTimes,
  moveUnits,
  placeUnits,
  undoPlacement,
} from '@drying/mobile/src/features/placements/placement-repository';
import {
  selectInventoryUnit,
  selectNewUnit,
  selectUntrackedUnits,
  getRating,
} from '@drying/mobile/src/features/placements/unit-selection';
import type { Row } from '@drying/protocol/tables';
import { createItemAction, type Action, type ActionContext } from './action';

/** Few serials, so that phones often register and place the same unit. */
const SERIALS = ['DH-1', 'DH-2', 'DH-3', 'DH-4'];

async function pickUnit({ session, random }: ActionContext) {
  const serial = random.pickItem(SERIALS);
  const equipmentId = createEquipmentId(session.company.id, serial);
  return { serial, equipmentId, row: await session.database.getRow('equipment', equipmentId) };
}

async function selectUnits(context: ActionContext) {
  if (context.random.getBoolean(30)) {
    return selectUntrackedUnits({ type: 'air_mover', rating: getRating({}), quantity: 2 });
  }
  const { serial, equipmentId, row } = await pickUnit(context);
  if (row) return [selectInventoryUnit(row)];
  const type = 'dehumidifier';
  const equipmentValues = { serial, type, smart: true, model: context.random.createText() };
  return [selectNewUnit({ serial, type, equipmentId, equipmentValues })];
}

function createDestination(
  chamber: Row<'chambers'>,
  { session, random, records }: ActionContext,
): Destination {
  const rooms = records.rooms.filter((room) => room.chamber_id === chamber.id);
  return {
    jobId: chamber.job_id,
    chamberId: chamber.id,
    roomId: random.pickItem(rooms)?.id ?? null,
    placedAt: session.clock.getTimestamp(),
    targets: {},
  };
}

export const EQUIPMENT_ACTIONS: Record<string, Action> = {
  addUnit: {
    weight: 1,
    async run(context) {
      const { serial, row } = await pickUnit(context);
      const values = {
        type: 'dehumidifier',
        smart: true,
        model: context.random.createText(),
      } as const;
      if (!row) await addUnits(context.session, [serial], values);
    },
  },
  editUnit: {
    weight: 3,
    async run(context) {
      const { session, random } = context;
      const { row } = await pickUnit(context);
      const edits = [{ model: random.createText() }, { filter_hours: random.getInteger(1, 500) }];
      if (row) await updateUnit(session, row.id, random.pickItem(edits));
    },
  },
  placeUnits: createItemAction(
    6,
    ({ chambers }) => chambers,
    async (chamber, context) => {
      const units = planUnits(await selectUnits(context), context.session.createId);
      await placeUnits(context.session, units, createDestination(chamber, context));
    },
  ),
  moveUnit: createItemAction(4, getOpenPlacements, async (placement, context) => {
    const chamber = context.random.pickItem(context.records.chambers);
    if (chamber) await moveUnits(context.session, [placement], createDestination(chamber, context));
  }),
  pickUpUnit: createItemAction(2, getOpenPlacements, ({ id }, { session }) =>
    session.database.save([
      updateRow('placements', id, { removed_at: session.clock.getTimestamp() }),
    ]),
  ),
  editPlacementTimes: createItemAction(
    2,
    ({ placements }) => placements,
    (placement, { session, random, records }) => {
      const shiftMs = random.getInteger(-120, 120) * 60_000;
      return editPlacementTimes(session, records, placement, {
        placed_at: new Date(Date.parse(placement.placed_at) + shiftMs).toISOString(),
        removed_at: placement.removed_at,
        reason: random.createText(),
      });
    },
  ),
  undoPlacement: createItemAction(
    2,
    ({ placements }) => placements,
    (placement, { session, records }) => undoPlacement(session, records, placement),
  ),
  addPowerEvent: createItemAction(
    2,
    ({ placements }) => placements.filter(({ equipment_id }) => equipment_id !== null),
    ({ job_id, equipment_id }, { session, random }) =>
      session.database.save([
        insertRow('power_events', session.createId(), {
          job_id,
          equipment_id,
          power: random.getBoolean(),
          source: 'ble',
          occurred_at: session.clock.getTimestamp(),
        }),
      ]),
  ),
};
