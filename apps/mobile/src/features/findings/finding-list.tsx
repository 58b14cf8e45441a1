import type { JobRecords } from '@drying/protocol/tables';
import type { ReactElement } from 'react';

export const FindingList: (props: { records: JobRecords; chamberId: string }) => ReactElement | null = () => null;
