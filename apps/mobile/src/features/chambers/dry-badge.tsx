import type { Progress } from '@drying/domain/moisture-progress';
import Check from 'lucide-react-native/icons/check';
import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/badge';

export function DryBadge({ progress }: { progress: Progress }): ReactElement | null {
  const { isReadyForPickup, dryCount, pointCount } = progress;
  if (isReadyForPickup) return <Badge tone="success" icon={Check} label="Dry" />;
  if (pointCount === 0) return null;
  return <Badge tone="primary" icon={Droplet} label={`${dryCount} of ${pointCount} dry`} />;
}
