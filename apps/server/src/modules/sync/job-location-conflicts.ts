/**
 * A position measured on site overrides one derived from the address, whichever was written later:
 * another phone may geocode a job before the phone on site has a signal again.
 */
type Values = Record<string, unknown>;

const LOCATION_FIELDS = ['lat', 'lng', 'location_precision'];

/** A geocoded position, or the removal of a position that accompanies a new address. */
function isDerivedFromAddress(values: Values): boolean {
  const precision = values.location_precision;
  return precision === null ? 'address' in values : precision !== undefined && precision !== 'gps';
}

/** Whether `field` of a job's update wins. Undefined leaves that to last-write-wins. */
export function resolveJobLocationConflict(
  field: string,
  values: Values,
  job: Values,
): boolean | undefined {
  if (!LOCATION_FIELDS.includes(field)) return undefined;
  if (job.location_precision === 'gps') return isDerivedFromAddress(values) ? false : undefined;
  return values.location_precision === 'gps' ? true : undefined;
}
