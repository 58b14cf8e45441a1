/** A material is free text. Names match regardless of letter case and white space. */
import type { MoistureScale } from './vocabulary';

export interface Material {
  name: string;
  defaultScale: MoistureScale;
}

export const COMMON_MATERIALS: readonly Material[] = [
  { name: 'Drywall', defaultScale: 'percent' },
  { name: 'Wood trim', defaultScale: 'percent' },
  { name: 'Framing', defaultScale: 'percent' },
  { name: 'Plywood', defaultScale: 'percent' },
  { name: 'OSB', defaultScale: 'percent' },
  { name: 'Hardwood floor', defaultScale: 'percent' },
  { name: 'Engineered wood floor', defaultScale: 'percent' },
  { name: 'Cabinet', defaultScale: 'percent' },
  { name: 'Particleboard', defaultScale: 'percent' },
  { name: 'MDF', defaultScale: 'percent' },
  { name: 'Concrete', defaultScale: 'relative' },
  { name: 'Brick or block', defaultScale: 'relative' },
  { name: 'Plaster', defaultScale: 'relative' },
  { name: 'Tile', defaultScale: 'relative' },
  { name: 'Carpet', defaultScale: 'relative' },
  { name: 'Carpet pad', defaultScale: 'relative' },
  { name: 'Insulation', defaultScale: 'relative' },
  { name: 'Ceiling tile', defaultScale: 'relative' },
];

// These patterns match normalized names.
const POROUS_PATTERN =
  /drywall|sheetrock|gypsum|wallboard|plasterboard|carpet|^pad(ding)?$|insulation|ceilingtile|particleboard|fiberboard|mdf|upholstery/;
const WOOD_FLOOR_PATTERN =
  /^(hardwood|engineered(hard)?wood|parquet)$|(wood|oak|maple|pine|bamboo|parquet)floor/;
const UNFINISHED_WOOD_PATTERN = /plywood|unfinished/;

export function normalizeMaterial(material: string): string {
  return material.toLowerCase().replace(/\s+/g, '');
}

export function getDefaultScale(material: string): MoistureScale {
  const normalizedName = normalizeMaterial(material);
  const match = COMMON_MATERIALS.find(({ name }) => normalizeMaterial(name) === normalizedName);
  return match?.defaultScale ?? 'percent';
}

export function isPorousMaterial(material: string): boolean {
  return POROUS_PATTERN.test(normalizeMaterial(material));
}

export function isFinishedWoodFloor(material: string): boolean {
  const normalizedName = normalizeMaterial(material);
  return WOOD_FLOOR_PATTERN.test(normalizedName) && !UNFINISHED_WOOD_PATTERN.test(normalizedName);
}
