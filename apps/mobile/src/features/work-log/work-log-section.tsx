import type { JobRecords } from '@drying/protocol/tables';
import type { ReactElement } from 'react';

export const WorkLogSection: (props: {
  records: JobRecords;
  visit: JobRecords['visits'][number];
}) => ReactElement | null = () => null;
