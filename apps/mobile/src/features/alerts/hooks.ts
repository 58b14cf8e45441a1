import { getEffectiveAlertRule, type AlertRange } from '@drying/domain/alerts/alert-rules';
import { groupBy } from '@drying/domain/collections';
import { useMemo } from 'react';
import { useRows } from '../../database/hooks/use-rows';
import { listActiveAlerts, type AlertEntry } from './alert-lists';

/** The alerts that are neither acknowledged nor cleared, with those that the phone derives offline. */
export function useActiveAlerts(): readonly AlertEntry[] {
  const alerts = useRows('alert_events');
  const equipment = useRows('equipment');
  const openJobs = useRows('jobs');
  const openPlacements = useRows('placements');
  const rules = useRows('alert_rules');
  return useMemo(
    () => listActiveAlerts({ alerts, equipment, openJobs, openPlacements, rules }),
    [alerts, equipment, openJobs, openPlacements, rules],
  );
}

/** Returns a function that gives an open job's GPP range. */
export function useGppRangeLookup(): (jobId: string) => AlertRange {
  const rules = useRows('alert_rules');
  return useMemo(() => {
    const rulesByJobId = groupBy(rules, (rule) => rule.job_id);
    return (jobId) => getEffectiveAlertRule(rulesByJobId.get(jobId) ?? [], 'gpp');
  }, [rules]);
}
