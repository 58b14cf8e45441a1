import type { JobRecords } from '@drying/protocol/tables';
import type { ReactElement } from 'react';

export const SiteConditions: (props: { records: JobRecords }) => ReactElement | null = () => null;
