import { evaluateChamber } from '@drying/domain/findings';
import type { JobRecords } from '@drying/protocol/tables';
import { useMemo, type ReactElement } from 'react';
import { FindingGroup } from './finding-group';

interface FindingListProps {
  records: JobRecords;
  chamberId: string;
}

/** What to do next in a chamber. A closed job has no findings. */
export function FindingList({ records, chamberId }: FindingListProps): ReactElement | null {
  const chamber = records.chambers.find(({ id }) => id === chamberId);
  const findings = useMemo(
    () =>
      chamber && records.job.completed_at === null ? evaluateChamber(records, chamber.id) : [],
    [records, chamber],
  );
  return chamber ? <FindingGroup findings={findings} chamber={chamber} /> : null;
}
