import { DEFAULT_RANGE_DELAY_HOURS } from '@drying/domain/alerts/air-conditions';
import {
  ALERT_TYPE_LABELS,
  GATEWAY_ALERT_TYPES,
  RANGE_ALERT_TYPES,
  type RangeAlertType,
} from '@drying/domain/alerts/alert-rules';
import { LOW_BATTERY_PERCENT } from '@drying/domain/alerts/maintenance-conditions';
import { MOVE_LIMIT_FT, SILENCE_LIMIT_MINUTES } from '@drying/domain/alerts/unit-conditions';
import { AIR_POINT_LABELS } from '@drying/domain/labels';
import { AIR_POINTS, type AirPoint, type AlertType } from '@drying/domain/vocabulary';
import type { JobRecords } from '@drying/protocol/tables';
import { zodResolver } from '@hookform/resolvers/zod';
import Router from 'lucide-react-native/icons/router';
import { useState, type ReactElement } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useSession } from '../../session/hooks';
import { AdminOnly } from '../../ui/admin-only';
import { Chip } from '../../ui/chips';
import { EditFormScreen } from '../../ui/edit-form-screen';
import { Field } from '../../ui/field';
import { FieldRow } from '../../ui/field-row';
import { FormTextField } from '../../ui/form-fields';
import { Column, Row } from '../../ui/layout';
import { ListGroup, SwitchRow } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/text-scale';
import { SPACING } from '../../ui/theme';
import { JobLoader } from '../jobs/job-loader';
import { saveAlertRules } from './alert-repository';
import {
  alertSettingsSchema,
  getAlertSettingsInput,
  listRuleChanges,
  type AlertSettings,
  type AlertSettingsInput,
} from './alert-settings-form';
import { ALERT_STYLES } from './alert-styles';
import { listPlacedGateways } from './site-readings';

const TITLE = 'Alert Settings';

const DESCRIPTIONS: Record<AlertType, string> = {
  off: `A running unit reports off, or is silent for ${SILENCE_LIMIT_MINUTES} minutes`,
  location: `Over ${MOVE_LIMIT_FT} ft from its first position on the job`,
  filter: 'A filter reaches its reminder hours',
  battery: `A battery falls below ${LOW_BATTERY_PERCENT} %`,
  temp: 'Too cold or too hot to dry well',
  rh: 'Relative humidity out of range',
  gpp: 'Also sets the dot on the Jobs list',
  started: 'The first visit is recorded',
  completed: 'The job is closed',
  overdue: 'The target date has passed',
};

const UNITS: Record<RangeAlertType, string> = { temp: '°F', rh: '%', gpp: 'GPP' };

interface RuleProps<Type extends AlertType> {
  control: Control<AlertSettingsInput, unknown, AlertSettings>;
  type: Type;
  hasGateway: boolean;
}

function RuleSwitch({ control, type, hasGateway }: RuleProps<AlertType>): ReactElement {
  const { field } = useController({ control, name: `${type}.enabled` });
  const isLargeText = useIsLargeText();
  const needsGateway = !hasGateway && GATEWAY_ALERT_TYPES.includes(type);
  return (
    <SwitchRow
      icon={isLargeText ? undefined : ALERT_STYLES[type].icon}
      tone={needsGateway || !field.value ? 'neutral' : 'primary'}
      title={ALERT_TYPE_LABELS[type]}
      subtitle={needsGateway ? 'Needs a gateway on this job' : DESCRIPTIONS[type]}
      value={field.value && !needsGateway}
      onChange={field.onChange}
      isDisabled={needsGateway}
    />
  );
}

function PointChips({ control, type }: RuleProps<RangeAlertType>): ReactElement {
  const { field, fieldState } = useController({ control, name: `${type}.points` });
  const togglePoint = (toggledPoint: AirPoint): void =>
    field.onChange(
      AIR_POINTS.filter((point) => field.value.includes(point) !== (point === toggledPoint)),
    );
  return (
    <Field label="Air to watch" error={fieldState.error?.message}>
      <Row wraps>
        {AIR_POINTS.map((point) => (
          <Chip
            key={point}
            role="checkbox"
            label={AIR_POINT_LABELS[point]}
            accessibilityLabel={`${ALERT_TYPE_LABELS[type]}: watch ${AIR_POINT_LABELS[point]}`}
            isSelected={field.value.includes(point)}
            onPress={() => togglePoint(point)}
          />
        ))}
      </Row>
    </Field>
  );
}

function RangeRule(props: RuleProps<RangeAlertType>): ReactElement {
  const { control, type, hasGateway } = props;
  const renderLimit = (side: 'min' | 'max', label: string): ReactElement => (
    <FormTextField
      control={control}
      name={`${type}.${side}`}
      label={label}
      aria-label={`${ALERT_TYPE_LABELS[type]} ${label.toLowerCase()}`}
      placeholder="None"
      suffix={UNITS[type]}
      // The decimal pad of iOS has no minus sign, which only a temperature needs.
      keyboardType={type === 'temp' ? 'numbers-and-punctuation' : 'decimal-pad'}
    />
  );
  return (
    <ListGroup>
      <RuleSwitch {...props} />
      <Column gap="md" style={styles.range}>
        <FieldRow>
          {renderLimit('min', 'Minimum')}
          {renderLimit('max', 'Maximum')}
        </FieldRow>
        {hasGateway && <PointChips {...props} />}
      </Column>
    </ListGroup>
  );
}

function AlertSettingsForm({ records }: { records: JobRecords }): ReactElement {
  const session = useSession();
  const [initialRules] = useState(records.alert_rules);
  const form = useForm({
    resolver: zodResolver(alertSettingsSchema),
    defaultValues: getAlertSettingsInput(initialRules),
  });
  const ruleProps = { control: form.control, hasGateway: listPlacedGateways(records).length > 0 };
  const renderSwitches = (types: AlertType[]): ReactElement => (
    <ListGroup>
      {types.map((type) => (
        <RuleSwitch key={type} type={type} {...ruleProps} />
      ))}
    </ListGroup>
  );

  return (
    <EditFormScreen
      title={TITLE}
      form={form}
      onSave={(settings) =>
        saveAlertRules(session, records, listRuleChanges(initialRules, settings))
      }
    >
      <Text variant="title">{records.job.name}</Text>
      {!ruleProps.hasGateway && (
        <Notice
          icon={Router}
          title="No gateway on this job"
          message="Air and location alerts come from a gateway. Place one from the Equipment tab to turn them on. The GPP range still sets the dot on the Jobs list."
        />
      )}
      <Section
        title="Air"
        note={`Each air alert repeats at most once an hour. A range that you have not changed stays quiet for the job’s first ${DEFAULT_RANGE_DELAY_HOURS} hours.`}
      >
        <Column gap="md">
          {[...RANGE_ALERT_TYPES].reverse().map((type) => (
            <RangeRule key={type} type={type} {...ruleProps} />
          ))}
        </Column>
      </Section>
      <Section title="Equipment">
        {renderSwitches(['off', 'location', 'filter', 'battery'])}
      </Section>
      <Section title="Job">{renderSwitches(['started', 'completed', 'overdue'])}</Section>
    </EditFormScreen>
  );
}

export function AlertSettingsScreen(): ReactElement {
  return (
    <AdminOnly title={TITLE}>
      <JobLoader>{(records) => <AlertSettingsForm records={records} />}</JobLoader>
    </AdminOnly>
  );
}

const styles = StyleSheet.create({
  range: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
});
