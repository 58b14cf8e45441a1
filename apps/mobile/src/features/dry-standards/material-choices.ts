import type { MeasuredMaterial } from '@drying/domain/dry-goals';
import { COMMON_MATERIALS, getDefaultScale, normalizeMaterial } from '@drying/domain/materials';
import type { MoistureScale } from '@drying/domain/vocabulary';
import type { JobRecords } from '@drying/protocol/tables';

type MaterialRecords = Pick<JobRecords, 'dry_standards' | 'moisture_points'>;

function listUsedMaterials(records: MaterialRecords): MeasuredMaterial[] {
  return [...records.dry_standards, ...records.moisture_points];
}

/** The job's own materials, then the common ones, each once. */
export function listMaterialNames(records: MaterialRecords): string[] {
  const names = [
    ...listUsedMaterials(records).map(({ material }) => material),
    ...COMMON_MATERIALS.map(({ name }) => name),
  ];
  const namesByKey = new Map<string, string>();
  for (const name of names) {
    if (!namesByKey.has(normalizeMaterial(name))) namesByKey.set(normalizeMaterial(name), name);
  }
  return [...namesByKey.values()];
}

/** The scale on which the job last measured `material`, else the material's usual one. */
export function suggestScale(records: MaterialRecords, material: string): MoistureScale {
  const lastUse = listUsedMaterials(records).findLast(
    (used) => normalizeMaterial(used.material) === normalizeMaterial(material),
  );
  return lastUse?.moisture_scale ?? getDefaultScale(material);
}
