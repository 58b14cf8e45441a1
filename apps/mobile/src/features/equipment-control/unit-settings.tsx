import { HUMIDISTAT_SETPOINT_RANGE } from '@drying/domain/limits';
import type { DehumidifierStatus } from '@drying/protocol/unit-profile';
import Gauge from 'lucide-react-native/icons/gauge';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import Power from 'lucide-react-native/icons/power';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListGroup, SwitchRow } from '../../ui/list';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useOptimisticSetting } from './use-optimistic-setting';
import type { SendCommand } from './use-send-command';

const SETPOINT_STEP = 5;

interface SetpointStepperProps {
  setpoint: number;
  onChange: (setpoint: number) => void;
  isDisabled: boolean;
}

function SetpointStepper({ setpoint, onChange, isDisabled }: SetpointStepperProps): ReactElement {
  const { min, max } = HUMIDISTAT_SETPOINT_RANGE;
  return (
    <Row justify="space-between" style={styles.stepper}>
      <IconButton
        variant="outlined"
        icon={Minus}
        label="Lower setpoint"
        isDisabled={isDisabled || setpoint <= min}
        onPress={() => onChange(Math.max(min, setpoint - SETPOINT_STEP))}
      />
      <Row
        accessible
        wraps
        isFlexible
        aria-label={`Setpoint: ${setpoint} % RH`}
        aria-live="polite"
        align="baseline"
        justify="center"
        gap="xs"
      >
        <Text variant="display" color={isDisabled ? 'muted' : 'text'} isTabular>
          {setpoint}
        </Text>
        <Text variant="note" color="muted">
          % RH setpoint
        </Text>
      </Row>
      <IconButton
        variant="outlined"
        icon={Plus}
        label="Raise setpoint"
        isDisabled={isDisabled || setpoint >= max}
        onPress={() => onChange(Math.min(max, setpoint + SETPOINT_STEP))}
      />
    </Row>
  );
}

function describePower({ power, running, humidistat }: DehumidifierStatus): string {
  if (!power) return 'Off';
  if (running) return 'Running';
  return humidistat ? 'Idle until humidity passes the setpoint' : 'On, not running';
}

interface UnitSettingsProps {
  status: DehumidifierStatus;
  sendCommand: SendCommand;
  isDisabled: boolean;
}

export function UnitSettings({ status, sendCommand, isDisabled }: UnitSettingsProps): ReactElement {
  const [power, setPower] = useOptimisticSetting(status.power, (value) =>
    sendCommand({ cmd: 'power', value }, `Could not switch the unit ${value ? 'on' : 'off'}`),
  );
  const [quiet, setQuiet] = useOptimisticSetting(status.quiet, (value) =>
    sendCommand({ cmd: 'quiet', value }, 'Could not change quiet mode'),
  );
  const [humidistat, setHumidistat] = useOptimisticSetting(
    { enabled: status.humidistat, setpoint: status.setpoint },
    (value) => sendCommand({ cmd: 'humidistat', value }, 'Could not change the humidistat'),
  );
  return (
    <ListGroup>
      <SwitchRow
        leading={<Icon source={Power} />}
        title="Power"
        subtitle={describePower(status)}
        value={power}
        onChange={setPower}
        isDisabled={isDisabled}
      />
      <SwitchRow
        leading={<Icon source={Moon} />}
        title="Quiet mode"
        value={quiet}
        onChange={setQuiet}
        isDisabled={isDisabled}
      />
      <View>
        <SwitchRow
          leading={<Icon source={Gauge} />}
          title="Humidistat"
          value={humidistat.enabled}
          onChange={(enabled) => setHumidistat({ ...humidistat, enabled })}
          isDisabled={isDisabled}
        />
        {humidistat.enabled && (
          <SetpointStepper
            setpoint={humidistat.setpoint}
            onChange={(setpoint) => setHumidistat({ ...humidistat, setpoint })}
            isDisabled={isDisabled}
          />
        )}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
