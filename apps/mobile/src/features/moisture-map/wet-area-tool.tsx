import { formatArea } from '@drying/domain/formatting';
import { calculateWetFloorArea, getWetArea } from '@drying/domain/moisture-map';
import { getZoneWetArea, WET_ZONES } from '@drying/domain/room-zones';
import type { Row as TableRow } from '@drying/protocol/tables';
import type { ReactElement } from 'react';
import { useSession } from '../../session/hooks';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { useAction } from '../../ui/use-action';
import { updateRoom } from '../rooms/room-repository';
import type { MapEditor } from './use-map-editor';

function WetFloorSuggestion({
  room,
  areaFt2,
}: {
  room: TableRow<'rooms'>;
  areaFt2: number;
}): ReactElement {
  const session = useSession();
  const accept = useAction(() => updateRoom(session, room.id, { wet_floor_ft2: areaFt2 }));
  const area = formatArea(areaFt2);
  if (room.wet_floor_ft2 === areaFt2) {
    return <Notice tone="success" message={`The sizing worksheet uses ${area} of wet floor.`} />;
  }
  return (
    <Notice
      title={`${area} drawn`}
      message={
        room.wet_floor_ft2 === null
          ? 'The sizing worksheet has no wet floor yet.'
          : `The sizing worksheet has ${formatArea(room.wet_floor_ft2)}.`
      }
      action={{ label: `Use ${area}`, onPress: accept.run }}
    />
  );
}

/** Offers the drawn area as the room's wet floor, and draws common areas without a gesture. */
export function WetAreaTool({
  room,
  editor: { applyEdit },
}: {
  room: TableRow<'rooms'>;
  editor: MapEditor;
}): ReactElement {
  const wetArea = getWetArea(room);
  return (
    <>
      {wetArea && <WetFloorSuggestion room={room} areaFt2={calculateWetFloorArea(wetArea)} />}
      <Section title="Or choose an area">
        <Row wraps>
          {WET_ZONES.map((zone) => (
            <Button
              key={zone.label}
              variant="outlined"
              label={zone.label}
              style={{ flexGrow: 1 }}
              onPress={() =>
                applyEdit({ type: 'set_wet_area', wetArea: getZoneWetArea(room, zone) })
              }
            />
          ))}
        </Row>
        {wetArea && (
          <Button
            variant="plain"
            label="Erase the wet area"
            onPress={() => applyEdit({ type: 'set_wet_area', wetArea: null })}
          />
        )}
      </Section>
    </>
  );
}
