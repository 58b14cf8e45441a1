/** Advice that a screen shows before an action. It never blocks the action. */
import { isPorousMaterial } from './materials';
import type { EquipmentType } from './vocabulary';

const CLEAN_WATER_CATEGORY = 1;
const GROSSLY_CONTAMINATED_CATEGORY = 3;

export interface SafetyAdvice {
  type: 'electrical' | 'clean_first' | 'category_3' | 'remove_porous' | 'asbestos_and_lead';
  title: string;
  message: string;
}

export const ELECTRICAL_ADVICE: SafetyAdvice = {
  type: 'electrical',
  title: 'Check for electrical hazards',
  message: 'Switch off circuits with wet outlets or wiring, and plug units into GFCI outlets.',
};

export function getCategoryAdvice(category: number): SafetyAdvice | null {
  if (category !== GROSSLY_CONTAMINATED_CATEGORY) return null;
  return {
    type: 'category_3',
    title: 'Category 3 water',
    message:
      'Wear protective equipment, set up containment and run an air scrubber. Remove wet porous material instead of drying it.',
  };
}

/** Advice before placing units of `types` in a chamber of `category`. */
export function getPlacementAdvice(
  category: number,
  types: readonly EquipmentType[],
): SafetyAdvice | null {
  if (category === CLEAN_WATER_CATEGORY || !types.includes('air_mover')) return null;
  return {
    type: 'clean_first',
    title: 'Clean first',
    message: `Air movers spread what category ${category} water left behind. Clean the surfaces before you switch them on.`,
  };
}

/** Advice before adding a moisture point on `material`. */
export function getMaterialAdvice(category: number, material: string): SafetyAdvice | null {
  if (category !== GROSSLY_CONTAMINATED_CATEGORY || !isPorousMaterial(material)) return null;
  return {
    type: 'remove_porous',
    title: 'Remove it instead of drying it',
    message: 'Porous material that category 3 water reached stays contaminated when it is dry.',
  };
}

/** Advice before a tear-out, until the job records that it was considered. */
export function getTearOutAdvice(job: { asbestos_checked_at: string | null }): SafetyAdvice | null {
  if (job.asbestos_checked_at !== null) return null;
  return {
    type: 'asbestos_and_lead',
    title: 'Checked for asbestos and lead?',
    message: 'Cutting into older materials can release both. Test before the first tear-out.',
  };
}
