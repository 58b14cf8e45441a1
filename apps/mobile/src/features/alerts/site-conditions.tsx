import { formatRangeValue } from '@drying/domain/alerts/air-conditions';
import {
  compareWithRange,
  getEffectiveAlertRule,
  RANGE_ALERT_TYPES,
  type AlertRule,
} from '@drying/domain/alerts/alert-rules';
import type { JobRecords } from '@drying/protocol/tables';
import { router } from 'expo-router';
import Router from 'lucide-react-native/icons/router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentUser } from '../../session/hooks';
import { useNow } from '../../session/use-now';
import { Row } from '../../ui/layout';
import { ListGroup, ListRow } from '../../ui/list';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/text-scale';
import { SPACING } from '../../ui/theme';
import { describeLastReport, GatewayStatusBadge } from './gateway-status';
import { listLiveAir, listPlacedGateways, type ChamberAir } from './site-readings';

function ChamberAirRow({
  chamber,
  reading,
  rules,
}: ChamberAir & { rules: readonly AlertRule[] }): ReactElement {
  const values = { temp: reading.temp_f, rh: reading.rh, gpp: reading.gpp };
  return (
    <Row accessible wraps justify="space-between" style={styles.air}>
      <Text variant="note" color="muted">
        {chamber.name}
      </Text>
      <Row wraps gap="md" style={styles.values}>
        {RANGE_ALERT_TYPES.map((type) => {
          const side = compareWithRange(values[type], getEffectiveAlertRule(rules, type));
          const text = formatRangeValue(type, values[type]);
          return (
            <Text key={type} variant="label" color={side === 'in_range' ? 'text' : 'danger'}>
              {side === 'in_range' ? text : `${text} ${side}`}
            </Text>
          );
        })}
      </Row>
    </Row>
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
        <ChamberAirRow key={air.chamber.id} {...air} rules={records.alert_rules} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  air: { rowGap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  values: { flexShrink: 1, rowGap: 2 },
});
