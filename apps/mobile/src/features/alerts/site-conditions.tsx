import {
  ALERT_TYPE_LABELS,
  compareWithRange,
  getEffectiveAlertRule,
  type AlertRule,
  type RangeAlertType,
} from '@drying/domain/alerts/alert-rules';
import { formatGpp, formatNumber } from '@drying/domain/formatting';
import type { JobRecords } from '@drying/protocol/tables';
import { router } from 'expo-router';
import Router from 'lucide-react-native/icons/router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentUser } from '../../session/hooks';
import { useNow } from '../../session/use-now';
import { Column } from '../../ui/layout';
import { ListGroup, ListRow } from '../../ui/list';
import { Stat, StatRow } from '../../ui/stat';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/text-scale';
import { SPACING } from '../../ui/theme';
import { formatRecentTime } from './alert-time';
import { describeLastReport, GatewayStatusBadge } from './gateway-status';
import { listLiveAir, listPlacedGateways, type ChamberAir } from './site-readings';

interface ChamberAirRowProps extends ChamberAir {
  rules: readonly AlertRule[];
  timeLabel: string;
}

function ChamberAirRow({ chamber, reading, rules, timeLabel }: ChamberAirRowProps): ReactElement {
  function renderStat(type: RangeAlertType, value: number, unit?: string): ReactElement {
    const label = type === 'temp' ? 'Temp' : ALERT_TYPE_LABELS[type];
    const side = compareWithRange(value, getEffectiveAlertRule(rules, type));
    return (
      <Stat
        variant="title"
        label={side === 'in_range' ? label : `${label} ${side}`}
        color={side === 'in_range' ? undefined : 'danger'}
        value={type === 'gpp' ? formatGpp(value) : formatNumber(value, 1)}
        unit={unit}
      />
    );
  }

  return (
    <Column gap="xs" style={styles.air}>
      <Text variant="captionStrong">
        {chamber.name}
        <Text variant="caption" color="muted">{` · ${timeLabel}`}</Text>
      </Text>
      <StatRow>
        {renderStat('temp', reading.temp_f, '°F')}
        {renderStat('rh', reading.rh, '%')}
        {renderStat('gpp', reading.gpp)}
      </StatRow>
    </Column>
  );
}

/** Renders nothing on a job without a gateway. */
export function SiteConditions({ records }: { records: JobRecords }): ReactElement | null {
  const now = useNow();
  const isAdmin = useCurrentUser().role === 'admin';
  const isLargeText = useIsLargeText();
  const gateways = useMemo(() => listPlacedGateways(records), [records]);
  const liveAir = useMemo(
    () => (gateways.length > 0 ? listLiveAir(records, now) : []),
    [gateways, records, now],
  );
  const timeZone = records.job.time_zone;
  if (gateways.length === 0) return null;

  return (
    <ListGroup>
      {gateways.map((gateway) => (
        <ListRow
          key={gateway.id}
          icon={isLargeText ? undefined : Router}
          title={gateways.length === 1 ? 'Site conditions' : `Gateway ${gateway.serial}`}
          subtitle={describeLastReport(gateway, timeZone, now)}
          trailing={<GatewayStatusBadge gateway={gateway} now={now} />}
          onPress={() => router.push(`/equipment/${gateway.id}${isAdmin ? '/gateway' : ''}`)}
        />
      ))}
      {liveAir.map((air) => (
        <ChamberAirRow
          key={air.chamber.id}
          {...air}
          rules={records.alert_rules}
          timeLabel={formatRecentTime(air.reading.taken_at, timeZone, now)}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  air: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
