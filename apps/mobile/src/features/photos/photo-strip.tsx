import type { JobRecords } from '@drying/protocol/tables';
import type { ReactElement } from 'react';

export const PhotoStrip: (props: {
  records: JobRecords;
  target: { room_id?: string; moisture_point_id?: string; visit_id?: string };
}) => ReactElement | null = () => null;
