/** Decides which reading, on which job, a sample is. */
import { randomUUID } from 'node:crypto';
import { isPlacementOpenAt } from '@drying/domain/placements';
import type { AirPoint } from '@drying/domain/vocabulary';
import type { Site } from '../alerts/site-repository';
import type { Measurement } from './gateway-post';
import type { Sample, StoredSample } from './sample-repository';

interface AirTarget {
  table: 'readings';
  values: {
    chamber_id: string | null;
    point: AirPoint;
    equipment_id: string | null;
    placement_id: string | null;
    temp_f: number;
    rh: number;
  };
}

interface MoistureTarget {
  table: 'moisture_readings';
  values: { moisture_point_id: string; equipment_id: string; value: number };
}

export type ReadingTarget = (AirTarget | MoistureTarget) & { site: Site };

export interface AttributedSample {
  sample: StoredSample;
  /** Null when no placement was open, or the placement takes no readings. */
  target: ReadingTarget | null;
}

export function findSiteAt(sites: Site[], unitId: string, timestamp: string): Site | undefined {
  return sites.find((site) => site.unit.id === unitId && isPlacementOpenAt(site, timestamp));
}

function getTarget(measurement: Measurement, site: Site): ReadingTarget | null {
  if (measurement.kind === 'moisture') {
    const { moisture_point_id, unit } = site;
    if (moisture_point_id === null) return null;
    const values = { moisture_point_id, equipment_id: unit.id, value: measurement.value };
    return { table: 'moisture_readings', site, values };
  }

  const point = measurement.point ?? (site.host ? 'outlet' : (site.point ?? 'affected'));
  if (point === 'none') return null;
  // An outlet reading names the dehumidifier, also when the tag clipped to it measured.
  const outlet =
    point === 'outlet' ? (site.host ?? { id: site.id, equipment_id: site.unit.id }) : null;
  const values = {
    chamber_id: point === 'outside' ? null : site.chamber.id,
    point,
    equipment_id: outlet ? outlet.equipment_id : site.unit.id,
    placement_id: outlet && outlet.id,
    temp_f: measurement.temp_f,
    rh: measurement.rh,
  };
  return { table: 'readings', site, values };
}

function createTargetKey({ table, site, values }: ReadingTarget): string {
  return table === 'moisture_readings'
    ? values.moisture_point_id
    : [site.job.id, values.chamber_id, values.point, values.placement_id].join(' ');
}

/** The result's `reading_id` is a new id, for a reading that the caller may then create. */
export function attributeSample(sample: Sample, sites: Site[]): AttributedSample {
  const site = findSiteAt(sites, sample.equipment_id, sample.taken_at);
  const target = site ? getTarget(sample.measurement, site) : null;
  return {
    target,
    sample: {
      ...sample,
      placement_id: site?.id ?? null,
      target_key: target && createTargetKey(target),
      reading_id: target && randomUUID(),
    },
  };
}
