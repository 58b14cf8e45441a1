import { POINT_STATE_LABELS } from '@drying/domain/point-state';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Badge, NumberBadge } from '../../ui/badge';
import { ListRow } from '../../ui/list';
import type { EvaluatedPoint } from '../chambers/chamber-summary';
import { describePoint } from './describe-point';
import { POINT_STATE_TONES } from './point-tones';

interface PointRowProps {
  progress: EvaluatedPoint;
  timeZone: string;
  now: string;
}

export function PointRow({ progress, timeZone, now }: PointRowProps): ReactElement {
  const { point, state } = progress;
  const tone = POINT_STATE_TONES[state];
  return (
    <ListRow
      leading={<NumberBadge value={point.point_number} tone={tone} />}
      title={point.label}
      titleColor={state === 'removed' ? 'muted' : 'text'}
      subtitle={describePoint(progress, timeZone, now)}
      trailing={state === 'stalled' && <Badge tone={tone} label={POINT_STATE_LABELS.stalled} />}
      onPress={() => router.push(`/jobs/${point.job_id}/points/${point.id}`)}
    />
  );
}
