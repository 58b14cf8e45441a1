import { listCurrentStandards } from '@drying/domain/dry-goals';
import { formatCount } from '@drying/domain/formatting';
import { getCategoryAdvice } from '@drying/domain/safety-advice';
import type { JobRecords } from '@drying/protocol/tables';
import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { useNow } from '../../session/use-now';
import { ListGroup, ListRow } from '../../ui/list';
import { ChamberCard } from './chamber-card';
import { summarizeChambers } from './chamber-summary';
import { SafetyNotice } from './safety-notice';
import { SetupSteps } from './setup-steps';

export function ChambersTab({ records }: { records: JobRecords }): ReactElement {
  const { job } = records;
  const standards = listCurrentStandards(records.dry_standards);
  const now = useNow();
  const summaries = useMemo(() => summarizeChambers(records, now), [records, now]);
  const isOpen = job.completed_at === null;
  const highestCategory = Math.max(...summaries.map(({ progress }) => progress.severity.category));
  // The steps lead until the first visit. After it the chambers' state matters more.
  const isInSetup = records.visits.length === 0;

  return (
    <>
      {isOpen && <SafetyNotice advice={getCategoryAdvice(highestCategory)} />}
      {isOpen && isInSetup && <SetupSteps records={records} />}
      {summaries.map((summary) => (
        <ChamberCard key={summary.chamber.id} summary={summary} />
      ))}
      {isOpen && !isInSetup && <SetupSteps records={records} />}
      <ListGroup>
        <ListRow
          icon={Gauge}
          title="Dry standards"
          subtitle={standards.length > 0 ? formatCount(standards.length, 'material') : 'None yet'}
          onPress={() => router.push(`/jobs/${job.id}/dry-standards`)}
        />
        {isOpen && (
          <ListRow
            icon={Plus}
            title="Add chamber"
            subtitle="An area with its own air and equipment"
            onPress={() => router.push(`/jobs/${job.id}/chambers/new`)}
          />
        )}
      </ListGroup>
    </>
  );
}
