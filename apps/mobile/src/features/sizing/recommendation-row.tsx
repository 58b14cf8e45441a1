import { formatNumber, formatRange } from '@drying/domain/formatting';
import { getRecommendation, isAcceptedEstimateOutdated } from '@drying/domain/recommendations';
import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui/list';
import type { ChamberProps } from '../chambers/chamber-loader';

export function RecommendationRow({ records, chamber }: ChamberProps): ReactElement | null {
  const recommendation = getRecommendation(records, chamber.id);
  if (!recommendation) return null;
  const { pintsPerDay, airMovers } = recommendation;
  const isOutdated = isAcceptedEstimateOutdated(records, chamber.id);
  const figures = `${formatNumber(pintsPerDay)} pints/day · ${formatRange(airMovers)} air movers`;
  return (
    <ListRow
      icon={Calculator}
      tone={isOutdated ? 'warning' : 'primary'}
      title="Recommend equipment"
      subtitle={
        isOutdated ? 'The rooms or the class changed since you accepted an estimate' : figures
      }
      onPress={() => router.push(`/jobs/${chamber.job_id}/chambers/${chamber.id}/sizing`)}
    />
  );
}
