/** @jsxImportSource preact */
import { formatArea, formatDimensions, formatWeekdayDate } from '@drying/domain/formatting';
import {
  calculateWetFloorArea,
  createMapLayout,
  getPointPosition,
  getWetArea,
  listMapDates,
  toCanvasPosition,
  toCanvasRectangle,
  type MapLayout,
} from '@drying/domain/moisture-map';
import { evaluatePoints } from '@drying/domain/moisture-progress';
import { POINT_STATE_LABELS, POINT_STATES, type PointState } from '@drying/domain/point-state';
import { getEndOfDay } from '@drying/domain/time';
import type { Row } from '@drying/protocol/tables';
import type { VNode } from 'preact';
import { Block, Grid, Section, type SectionProps } from '../document/layout';
import { COLORS } from '../document/styles';
import type { DryingLog } from '../drying-log';
import type { MoisturePointProgress } from '../log/moisture-grid';

const MAP_BOUNDS = { width: 400, height: 240 };
const MARKER_RADIUS = 12;

const STATE_COLORS: Record<PointState, string> = {
  drying: COLORS.primary,
  stalled: COLORS.warning,
  dry: COLORS.success,
  removed: COLORS.muted,
};

export const MOISTURE_MAP_STYLES = `
.map { display: block; width: 100%; height: auto; }
.map text { font-size: 12px; font-weight: 600; text-anchor: middle; }
.map-legend { display: flex; flex-wrap: wrap; justify-content: center; gap: 0.1rem 1rem; font-size: 0.85rem; }
`;

interface RoomMapProps {
  room: Row<'rooms'>;
  /** Null for a room that was never measured. */
  date: string | null;
  points: MoisturePointProgress[];
}

function Marker({
  layout,
  progress: { point, state },
}: {
  layout: MapLayout;
  progress: MoisturePointProgress;
}): VNode | null {
  const position = getPointPosition(layout.room, point);
  if (!position) return null;
  const { x, y } = toCanvasPosition(layout, position);
  return (
    <g>
      <circle
        cx={x}
        cy={y}
        r={MARKER_RADIUS}
        fill={STATE_COLORS[state]}
        stroke={COLORS.surface}
        stroke-width="2"
      />
      <text x={x} y={y} dy="0.36em" fill={COLORS.surface}>
        {point.point_number}
      </text>
    </g>
  );
}

/** Lists the points by state, so that the map also reads in black and white. */
function Legend({ room, points }: Omit<RoomMapProps, 'date'>): VNode {
  const wetArea = getWetArea(room);
  const formatNumbers = (selected: MoisturePointProgress[]): string =>
    selected.map(({ point }) => point.point_number).join(', ');
  const unplacedNumbers = formatNumbers(
    points.filter(({ point }) => !getPointPosition(room, point)),
  );
  return (
    <ul class="map-legend">
      {POINT_STATES.map((state) => {
        const numbers = formatNumbers(points.filter((progress) => progress.state === state));
        return (
          numbers && (
            <li>
              <strong style={{ color: STATE_COLORS[state] }}>{POINT_STATE_LABELS[state]}</strong>{' '}
              {numbers}
            </li>
          )
        );
      })}
      {unplacedNumbers && <li class="muted">Not drawn: {unplacedNumbers}</li>}
      {wetArea && <li class="muted">Shaded: {formatArea(calculateWetFloorArea(wetArea))}</li>}
    </ul>
  );
}

function RoomMap({ room, date, points }: RoomMapProps): VNode {
  const layout = createMapLayout(room, MAP_BOUNDS);
  const wetArea = getWetArea(room);
  const title = date === null ? room.name : `${room.name} · ${formatWeekdayDate(date)}`;
  return (
    <Block title={title}>
      <p class="muted">
        {formatDimensions(room)} · {layout.gridStepFt} ft squares
      </p>
      <svg
        class="map"
        role="img"
        aria-label={`Moisture map of ${title}`}
        viewBox={`0 0 ${layout.canvas.width} ${layout.canvas.height}`}
      >
        {wetArea && <rect {...toCanvasRectangle(layout, wetArea)} fill={COLORS.primaryTint} />}
        <path d={layout.gridPath} stroke={COLORS.muted} stroke-opacity="0.18" />
        <rect {...layout.walls} fill="none" stroke={COLORS.text} stroke-width="3" />
        {points.map((progress) => (
          <Marker layout={layout} progress={progress} />
        ))}
      </svg>
      <Legend room={room} points={points} />
    </Block>
  );
}

/** The room on its first and its last measured day. Empty when nothing was drawn in it. */
function listRoomMaps(log: DryingLog, room: Row<'rooms'>): RoomMapProps[] {
  const points = log.progress.points.filter(({ point }) => point.room_id === room.id);
  if (!getWetArea(room) && !points.some(({ point }) => getPointPosition(room, point))) return [];
  const dates = listMapDates(points, log.resolveDate);
  const [firstDate] = dates;
  const latestMap = { room, date: dates.at(-1) ?? null, points };
  if (firstDate === undefined || dates.length === 1) return [latestMap];
  const firstPoints = evaluatePoints(
    {
      ...log.records,
      moisture_points: points.map(({ point }) => point),
    },
    getEndOfDay(firstDate, log.records.job.time_zone),
  ).filter(({ readings, state }) => readings.length > 0 || state === 'removed');
  return [{ room, date: firstDate, points: firstPoints }, latestMap];
}

export function MoistureMapsSection({ log }: SectionProps): VNode | null {
  const mapsByRoom = log.chambers
    .flatMap(({ rooms }) => rooms.map((room) => listRoomMaps(log, room)))
    .filter((maps) => maps.length > 0);
  if (mapsByRoom.length === 0) return null;
  return (
    <Section title="Moisture maps" detail="Shading marks the floor that was wet">
      {mapsByRoom.map((maps) => (
        <Grid>
          {maps.map((map) => (
            <RoomMap {...map} />
          ))}
        </Grid>
      ))}
    </Section>
  );
}
