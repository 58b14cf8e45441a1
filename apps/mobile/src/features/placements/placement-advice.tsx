import { getCategoryAdvice, getPlacementAdvice } from '@drying/domain/safety-advice';
import type { EquipmentType } from '@drying/domain/vocabulary';
import type { ReactElement } from 'react';
import { SafetyNotice } from '../chambers/safety-notice';

interface PlacementAdviceProps {
  category: number;
  units: readonly { type: EquipmentType }[];
}

/** Safety advice before `units` go into a chamber of `category`. */
export function PlacementAdvice({ category, units }: PlacementAdviceProps): ReactElement | null {
  if (units.length === 0) return null;
  const types = units.map(({ type }) => type);
  return (
    <>
      <SafetyNotice advice={getPlacementAdvice(category, types)} />
      <SafetyNotice advice={getCategoryAdvice(category)} />
    </>
  );
}
