import type { ChamberTrend } from '@drying/domain/chamber-trend';
import Droplet from 'lucide-react-native/icons/droplet';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import type { IconSource } from '../../ui/icon';
import { Notice } from '../../ui/notice';

function getTrendIcon(gppChange: number | null): IconSource {
  if (gppChange === null || gppChange === 0) return Droplet;
  return gppChange < 0 ? TrendingDown : TrendingUp;
}

export function TrendNotice({ trend }: { trend: ChamberTrend }): ReactElement {
  return <Notice tone="neutral" icon={getTrendIcon(trend.gppChange)} message={trend.sentence} />;
}
