import { useEffect } from 'react';
import { useSession } from '../../session/hooks';
import { geocodeOpenJobs } from './job-location-repository';

/** Geocodes after each sync, when the server is reachable and the jobs are current. */
export function JobGeocoder(): null {
  const session = useSession();

  useEffect(() => {
    let lastRun = Promise.resolve();
    function queueRun(): void {
      // A failed lookup is repeated after the next sync.
      lastRun = lastRun.then(() => geocodeOpenJobs(session)).catch(() => undefined);
    }
    queueRun();
    return session.sync.addSyncListener(queueRun);
  }, [session]);

  return null;
}
