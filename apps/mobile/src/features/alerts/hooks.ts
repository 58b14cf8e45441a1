import type { Row } from '@drying/protocol/tables';
import { useCallback } from 'react';
import { useRows } from '../../database/hooks/use-rows';

export type ActiveAlert = Pick<Row<'alert_events'>, 'job_id' | 'type' | 'title' | 'created_at'>;

/** Unacknowledged alerts, including those that the phone derives offline. */
export function useActiveAlerts(): readonly ActiveAlert[] {
  return useRows('alert_events');
}

export function useGppRangeLookup(): (jobId: string) => { min: number | null; max: number | null } {
  const rules = useRows('alert_rules');
  return useCallback(
    (jobId) => rules.find((row) => row.job_id === jobId && row.type === 'gpp') ?? { min: null, max: 75 },
    [rules],
  );
}
