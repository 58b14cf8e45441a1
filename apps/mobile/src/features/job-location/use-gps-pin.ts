import { calculateDistanceFt } from '@drying/domain/distance';
import { formatNumber } from '@drying/domain/formatting';
import type { LocationPrecision } from '@drying/domain/vocabulary';
import type { Row } from '@drying/protocol/tables';
import { useState } from 'react';
import type { Position } from '../../platform/location';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { saveGpsPin } from './job-location-repository';

const FEET_PER_MILE = 5_280;
/** A phone that shares only an approximate location reports a radius of kilometers. */
const MAX_ACCURACY_RADIUS_M = 150;
/** A user who is farther than this from the pin is probably not on site. */
const MAX_EXPECTED_DISTANCE_MILES: Record<LocationPrecision, number> = {
  gps: 0.25,
  address: 0.25,
  postal_code: 5,
  city: 15,
};

export type GpsProblem = 'denied' | 'no_fix' | 'inaccurate';

interface GpsPin {
  setPin(): void;
  isRunning: boolean;
  problem: GpsProblem | null;
}

export function useGpsPin(job: Row<'jobs'>): GpsPin {
  const session = useSession();
  const { dialogs, haptics, location } = useServices();
  const [problem, setProblem] = useState<GpsProblem | null>(null);

  async function confirmDistance(position: Position): Promise<boolean> {
    const { lat, lng, location_precision } = job;
    if (lat === null || lng === null) return true;
    const miles = calculateDistanceFt({ lat, lng }, position) / FEET_PER_MILE;
    if (miles <= MAX_EXPECTED_DISTANCE_MILES[location_precision ?? 'address']) return true;
    return dialogs.confirm({
      title: 'Are you at the job?',
      message: `You are ${formatNumber(miles, 1)} mi from its pin. The pin moves to where you are, for the whole team.`,
      confirmLabel: 'Move pin',
    });
  }

  const { run, isRunning } = useAction(async () => {
    setProblem(null);
    if ((await location.permission.request()) !== 'granted') return setProblem('denied');
    const position = await location.getPosition();
    if (position === null) return setProblem('no_fix');
    if ((position.accuracyM ?? 0) > MAX_ACCURACY_RADIUS_M) return setProblem('inaccurate');
    if (!(await confirmDistance(position))) return;
    await saveGpsPin(session, job.id, position);
    haptics.playSuccess();
    showToast('success', 'Pin moved to your location');
  });

  return { setPin: run, isRunning, problem };
}
