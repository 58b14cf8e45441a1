import type { JobRecords } from '@drying/protocol/tables';
import type { ReactElement } from 'react';

export const ChambersTab: (props: { records: JobRecords }) => ReactElement | null = () => null;
