import type { LocationPrecision } from '@drying/domain/vocabulary';
import type { Row } from '@drying/protocol/tables';
import type { Tone } from '../../ui/theme';

export interface LocationDescription {
  title: string;
  message: string;
  tone: Tone;
}

const PIN_DESCRIPTIONS: Record<LocationPrecision, LocationDescription> = {
  gps: {
    title: 'Pin set on site',
    message: 'It stays here even if the address changes.',
    tone: 'success',
  },
  address: {
    title: 'Pin at the street address',
    message: 'If it misses the building, set it when you are there.',
    tone: 'success',
  },
  postal_code: {
    title: 'Approximate pin',
    message: 'It marks the middle of the ZIP code. Set it when you are on site.',
    tone: 'warning',
  },
  city: {
    title: 'Approximate pin',
    message: 'It marks the middle of the city. Add the ZIP code, or set it on site.',
    tone: 'warning',
  },
};

export function describeLocation(job: Row<'jobs'>, isAddressUnknown = false): LocationDescription {
  if (job.lat !== null) return PIN_DESCRIPTIONS[job.location_precision ?? 'address'];
  if (isAddressUnknown) {
    const message = 'End it with a ZIP code, or a city and state. Or set the pin on site.';
    return { title: 'Address not found', message, tone: 'warning' };
  }
  const message =
    job.address === ''
      ? 'Add the address, or set the pin when you are on site.'
      : 'The address is looked up when you have a connection.';
  return { title: 'No pin yet', message, tone: 'primary' };
}
