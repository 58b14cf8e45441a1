import type { Row as TableRow } from '@drying/protocol/tables';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon, IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/text-scale';
import { createThemedStyles, MIN_TOUCH_SIZE, SPACING, type Tone } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useAction } from '../../ui/use-action';
import type { AlertEntry } from './alert-lists';
import { acknowledgeAlerts } from './alert-repository';
import { ALERT_STYLES } from './alert-styles';
import { formatRecentTime } from './alert-time';

interface AlertProps {
  entry: AlertEntry;
  /** Undefined for a unit on no job. */
  job: TableRow<'jobs'> | undefined;
  showsJobName: boolean;
  now: string;
  onOpen: (() => void) | undefined;
}

/** "12 min ago · 3 times" */
function useTimeLabel({ entry, job, now }: AlertProps): string {
  const { clock } = useServices();
  const time = formatRecentTime(entry.created_at, job?.time_zone ?? clock.getTimeZone(), now);
  return entry.alertIds.length > 1 ? `${time} · ${entry.alertIds.length} times` : time;
}

function AlertSummary({
  entry,
  job,
  showsJobName,
  onOpen,
  tone,
  footnote,
}: AlertProps & { tone: Tone; footnote?: string }): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {!isLargeText && <IconTile source={ALERT_STYLES[entry.type].icon} tone={tone} />}
      <Column isFlexible style={styles.text}>
        <Text variant="label">{entry.title}</Text>
        {showsJobName && (
          <Text variant="note" numberOfLines={isLargeText ? 2 : 1}>
            {job?.name ?? 'Not on a job'}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {entry.message}
        </Text>
        {footnote ? (
          <Text variant="note" color="muted">
            {footnote}
          </Text>
        ) : null}
      </Column>
      {onOpen && (
        <View style={styles.chevron}>
          <Icon source={ChevronRight} color="muted" size={18} />
        </View>
      )}
    </>
  );
  if (!onOpen) return <View style={styles.summary}>{content}</View>;
  return (
    <Touchable onPress={() => onOpen()} style={styles.summary}>
      {content}
    </Touchable>
  );
}

export function ActiveAlertCard(props: AlertProps): ReactElement {
  const { entry } = props;
  const styles = useStyles();
  const session = useSession();
  const timeLabel = useTimeLabel(props);
  const acknowledge = useAction(() => acknowledgeAlerts(session, [entry]));
  return (
    <Card style={styles.card}>
      <AlertSummary {...props} tone={ALERT_STYLES[entry.type].tone} />
      <Row wraps justify="space-between" style={styles.footer}>
        <Text variant="note" color="muted">
          {timeLabel}
        </Text>
        {entry.alertIds.length === 0 ? (
          <Badge label="Not synced yet" />
        ) : (
          <Button
            variant="plain"
            icon={Check}
            label="Acknowledge"
            accessibilityLabel={`Acknowledge: ${entry.title}`}
            onPress={acknowledge.run}
          />
        )}
      </Row>
    </Card>
  );
}

/** An alert that is acknowledged or cleared. It belongs in a list cell. */
export function EarlierAlertRow(props: AlertProps): ReactElement {
  const { type, cleared_at } = props.entry;
  const timeLabel = useTimeLabel(props);
  if (type === 'started' || type === 'completed') {
    return <AlertSummary {...props} tone={ALERT_STYLES[type].tone} footnote={timeLabel} />;
  }
  const outcome = cleared_at === null ? 'Acknowledged' : 'Cleared';
  return <AlertSummary {...props} tone="neutral" footnote={`${timeLabel} · ${outcome}`} />;
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: { padding: 0, gap: 0 },
    summary: {
      flexDirection: 'row',
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingVertical: 14,
    },
    text: { gap: 2 },
    chevron: { justifyContent: 'center' },
    footer: {
      minHeight: MIN_TOUCH_SIZE,
      alignContent: 'center',
      rowGap: 0,
      paddingLeft: SPACING.lg,
      paddingRight: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  }),
);
