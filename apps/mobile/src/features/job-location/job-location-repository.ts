/** Sets a job's pin from its address or from GPS. The address never replaces a GPS pin by itself. */
import { NO_LOCATION } from '@drying/domain/job-location';
import type { GeocodeResult } from '@drying/protocol/geocode';
import type { Row } from '@drying/protocol/tables';
import { ApiError } from '../../api/api-error';
import { updateRow } from '../../database/changes';
import type { Database } from '../../database/database';
import type { Position } from '../../platform/location';
import type { Session } from '../../session/session';

const getUnknownAddressKey = (jobId: string): string => `unknown_address/${jobId}`;

/** Whether the server has answered that it does not know the job's current address. */
export async function isAddressUnknown(database: Database, job: Row<'jobs'>): Promise<boolean> {
  return (await database.getLocalValue(getUnknownAddressKey(job.id))) === job.address;
}

async function requestGeocode({ api }: Session, address: string): Promise<GeocodeResult | null> {
  try {
    const path = `/geocode?address=${encodeURIComponent(address)}`;
    return await api.requestJson<GeocodeResult>({ method: 'GET', path });
  } catch (error) {
    if (error instanceof ApiError && error.code === 'not_found') return null;
    throw error;
  }
}

/** Replaces the pin with the position of the address. Resolves to false if that is unknown. */
export async function geocodeJob(session: Session, job: Row<'jobs'>): Promise<boolean> {
  const { database } = session;
  const result = await requestGeocode(session, job.address);
  if (result === null) {
    await database.setLocalValue(getUnknownAddressKey(job.id), job.address);
    return false;
  }

  const currentJob = await database.getRow('jobs', job.id);
  const wasEditedDuringLookup = currentJob?.address !== job.address || currentJob.lat !== job.lat;
  if (wasEditedDuringLookup) return true;
  const { lat, lng, precision } = result;
  await database.save(
    [
      // The server lets only an explicit removal end a GPS pin.
      updateRow('jobs', job.id, job.location_precision === 'gps' ? NO_LOCATION : {}),
      updateRow('jobs', job.id, { lat, lng, location_precision: precision }),
    ],
    { localValues: { [getUnknownAddressKey(job.id)]: null } },
  );
  return true;
}

/** Geocodes each open job that has an address and no pin, and asks once per unknown address. */
export async function geocodeOpenJobs(session: Session): Promise<void> {
  const { database } = session;
  for (const job of database.store.getRows('jobs')) {
    if (job.lat !== null || job.address === '' || (await isAddressUnknown(database, job))) continue;
    await geocodeJob(session, job);
  }
}

export function saveGpsPin(
  { database }: Session,
  jobId: string,
  { lat, lng }: Position,
): Promise<void> {
  return database.save([updateRow('jobs', jobId, { lat, lng, location_precision: 'gps' })]);
}
