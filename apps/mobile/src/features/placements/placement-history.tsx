import { formatShortDateTime } from '@drying/domain/formatting';
import type { JobRecords, Row } from '@drying/protocol/tables';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListGroup, ListRow } from '../../ui/list';
import { Section } from '../../ui/section';
import { joinDetails } from '../inventory/describe-unit';
import { formatPeriod, getChamberName, getRoomName } from './describe-placement';

interface PlacementListProps {
  records: JobRecords;
  placements: Row<'placements'>[];
}

/** The unit's other periods on the job. Pressing one shows it in place of the current one. */
export function OtherPlacementsSection({
  records,
  placements,
}: PlacementListProps): ReactElement | null {
  if (placements.length === 0) return null;
  return (
    <Section title="Also on this job">
      <ListGroup>
        {placements.map((placement) => (
          <ListRow
            key={placement.id}
            title={joinDetails([
              getChamberName(records, placement),
              getRoomName(records, placement),
            ])}
            subtitle={formatPeriod(
              placement.placed_at,
              placement.effective_removed_at,
              records.job.time_zone,
            )}
            onPress={() => router.setParams({ placementId: placement.id })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

interface TimeEditsSectionProps {
  records: JobRecords;
  placementId: string;
}

export function TimeEditsSection({
  records,
  placementId,
}: TimeEditsSectionProps): ReactElement | null {
  const timeZone = records.job.time_zone;
  const edits = records.placement_edits.filter((edit) => edit.placement_id === placementId);
  if (edits.length === 0) return null;
  return (
    <Section title="Time edits">
      <ListGroup>
        {edits.map((edit) => {
          const period = formatPeriod(edit.previous_placed_at, edit.previous_removed_at, timeZone);
          const author = joinDetails([
            records.users.find(({ id }) => id === edit.user_id)?.name,
            formatShortDateTime(edit.created_at, timeZone),
          ]);
          return (
            <ListRow key={edit.id} title={edit.reason} subtitle={`Was: ${period}\n${author}`} />
          );
        })}
      </ListGroup>
    </Section>
  );
}
