import { getTearOutAdvice } from '@drying/domain/safety-advice';
import type { Row } from '@drying/protocol/tables';
import type { ReactElement } from 'react';
import { CheckRow, ListGroup } from '../../ui/list';
import { SafetyNotice } from '../chambers/safety-notice';

interface TearOutCheckProps {
  job: Row<'jobs'>;
  value: boolean;
  onChange: (isChecked: boolean) => void;
}

/** Asks about asbestos and lead until the job records that they were checked. */
export function TearOutCheck({ job, ...checkProps }: TearOutCheckProps): ReactElement | null {
  const advice = getTearOutAdvice(job);
  if (!advice) return null;
  return (
    <>
      <SafetyNotice advice={advice} />
      <ListGroup>
        <CheckRow title="Asbestos and lead were checked" {...checkProps} />
      </ListGroup>
    </>
  );
}
