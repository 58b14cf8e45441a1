import { formatCount, formatWeekdayDate, formatWeekdayTime } from '@drying/domain/formatting';
import { getLocalDate } from '@drying/domain/time';
import type { JobRecords, Row } from '@drying/protocol/tables';
import { useLocalSearchParams } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo, useState, type ReactElement } from 'react';
import { usePendingRowIds } from '../../database/hooks/use-sync-status';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { DateField } from '../../ui/date-field';
import { ListGroup } from '../../ui/list';
import { navigateBack } from '../../ui/navigate-back';
import { Notice } from '../../ui/notice';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Section } from '../../ui/section';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { FindingList } from '../findings/finding-list';
import { JobLoader, MissingScreen } from '../jobs/job-loader';
import { PhotoStrip } from '../photos/photo-strip';
import { WorkLogSection } from '../work-log/work-log-section';
import { CorrectionSheet } from './correction-sheet';
import { ReadingRow } from './reading-row';
import {
  countReadingsByVisit,
  getAuthorName,
  listRevisitedChamberIds,
  listVisitAreas,
  type ReadingItem,
} from './visit-readings';
import { changeVisitTime, deleteVisit } from './visit-repository';

interface VisitProps {
  records: JobRecords;
  visit: Row<'visits'>;
}

function OnSiteDetails({
  records,
  visit,
  hasReadings,
}: VisitProps & { hasReadings: boolean }): ReactElement {
  const session = useSession();
  const { dialogs } = useServices();
  const changeTime = useAction(async (visitedAt: string) => {
    await changeVisitTime(session, visit.id, visitedAt);
    showToast('success', 'Visit time changed');
  });
  const confirmDeletion = useAction(async () => {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this visit?',
      message: 'Its work log is deleted with it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteVisit(session, visit.id);
    navigateBack();
  });

  return (
    <>
      <WorkLogSection records={records} visit={visit} />
      <PhotoStrip records={records} target={{ visit_id: visit.id }} />
      <DateField
        label="Visit time"
        hint={`Taken by ${getAuthorName(records, visit.user_id)}. The readings move with the time.`}
        mode="datetime"
        timeZone={records.job.time_zone}
        maximumDate={session.clock.now()}
        value={visit.visited_at}
        onChange={changeTime.run}
      />
      {!hasReadings && (
        <Button variant="danger" icon={Trash} label="Delete visit" onPress={confirmDeletion.run} />
      )}
    </>
  );
}

function VisitDetail({ records, visit }: VisitProps): ReactElement {
  const { job } = records;
  const areas = useMemo(() => listVisitAreas(records, visit), [records, visit]);
  const isPending = usePendingRowIds(job.id).has(visit.id);
  const [correctedItem, setCorrectedItem] = useState<ReadingItem | null>(null);
  // Findings describe the present, so a chamber that was measured again since shows none.
  const revisitedChamberIds = useMemo(
    () => listRevisitedChamberIds(records, visit),
    [records, visit],
  );
  const title = visit.remote
    ? `Remote day · ${formatWeekdayDate(getLocalDate(visit.visited_at, job.time_zone))}`
    : `Visit · ${formatWeekdayTime(visit.visited_at, job.time_zone)}`;

  return (
    <Screen>
      <ScreenHeader title={title}>
        {isPending && <Badge tone="primary" icon={CloudUpload} label="To upload" />}
      </ScreenHeader>
      <ScreenContent>
        {visit.remote && (
          <Notice
            icon={RadioTower}
            message={`The gateway sent ${formatCount(countReadingsByVisit(records).get(visit.id) ?? 0, 'reading')}. These are the day’s last; Graphs shows them all.`}
          />
        )}
        {areas.map(({ chamberId, title: areaTitle, items }, index) => (
          <Section
            key={chamberId}
            title={areaTitle}
            note={index === 0 && !visit.remote ? 'Tap any reading to correct it.' : undefined}
          >
            {!visit.remote && chamberId !== null && !revisitedChamberIds.has(chamberId) && (
              <FindingList records={records} chamberId={chamberId} />
            )}
            <ListGroup>
              {items.map((item) => (
                <ReadingRow
                  key={item.reading.id}
                  item={item}
                  onPress={visit.remote ? undefined : () => setCorrectedItem(item)}
                />
              ))}
            </ListGroup>
          </Section>
        ))}
        {!visit.remote && (
          <OnSiteDetails records={records} visit={visit} hasReadings={areas.length > 0} />
        )}
      </ScreenContent>
      <ScreenFooter>
        <Button label="Done" onPress={navigateBack} />
      </ScreenFooter>
      {correctedItem && (
        <CorrectionSheet item={correctedItem} onClose={() => setCorrectedItem(null)} />
      )}
    </Screen>
  );
}

export function VisitDetailScreen(): ReactElement {
  const { visitId } = useLocalSearchParams<{ visitId: string }>();
  return (
    <JobLoader>
      {(records) => {
        const visit = records.visits.find(({ id }) => id === visitId);
        return visit ? (
          <VisitDetail records={records} visit={visit} />
        ) : (
          <MissingScreen noun="visit" />
        );
      }}
    </JobLoader>
  );
}
