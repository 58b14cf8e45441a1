import { EQUIPMENT_TYPE_LABELS } from '@drying/domain/labels';
import { RUUVI_MODEL } from '@drying/protocol/ruuvi';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SCAN_DURATION_MS } from '../../bluetooth/nearby-unit-reader';
import type { BluetoothProblem } from '../../bluetooth/scanner';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { CheckRow, ListGroup } from '../../ui/list';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { LocationOffNotice } from '../equipment-contacts/location-off-notice';
import { Radar } from '../equipment-contacts/radar';
import { useProblemGuidance } from '../equipment-contacts/use-problem-guidance';
import { useCountdown } from './use-countdown';
import type { EquipmentScan, ScannedUnit } from './use-equipment-scan';

const BLUETOOTH_OFF_TITLE = 'Bluetooth off — add equipment manually';
const BLUETOOTH_OFF_PROBLEMS: BluetoothProblem[] = ['denied', 'off', 'unsupported'];

function describeUnit({ type, equipmentValues, isInInventory }: ScannedUnit): string {
  const { model, capacity_ppd, battery_pct } = equipmentValues;
  return [
    model === RUUVI_MODEL ? RUUVI_MODEL : EQUIPMENT_TYPE_LABELS[type],
    typeof capacity_ppd === 'number' && `${capacity_ppd} pints`,
    typeof battery_pct === 'number' && `battery ${battery_pct}%`,
    !isInInventory && 'new to inventory',
  ]
    .filter(Boolean)
    .join(' · ');
}

function CardHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Column gap="xs">
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text variant="caption" color="muted" align="center">
        {message}
      </Text>
    </Column>
  );
}

function ScanningCard({ isCounting }: { isCounting: boolean }): ReactElement {
  const secondsLeft = useCountdown(SCAN_DURATION_MS, isCounting);
  const countdown = isCounting && secondsLeft > 0 ? ` · ${secondsLeft} s left` : '';
  return (
    <Card style={styles.stateCard}>
      <Radar />
      <CardHeading
        title="Looking for equipment"
        message={`Running units nearby are ticked for you${countdown}`}
      />
    </Card>
  );
}

function FinishedCard({ scan }: { scan: EquipmentScan }): ReactElement {
  return (
    <Card style={styles.stateCard}>
      <Column align="center">
        <IconTile source={Bluetooth} size={64} />
      </Column>
      {scan.offeredUnits.length > 0 ? (
        <CardHeading
          title="Scan finished"
          message="Missing a unit? Switch it on, move closer and scan again."
        />
      ) : (
        <CardHeading
          title="No running equipment nearby"
          message="Units show up here once they are running, close by and not on a job."
        />
      )}
      <Button variant="tinted" icon={RefreshCw} label="Scan again" onPress={scan.scanAgain} />
    </Card>
  );
}

function ProblemCard({ problem }: { problem: BluetoothProblem }): ReactElement {
  const { title, message, action } = useProblemGuidance()[problem];
  return (
    <Card style={styles.stateCard}>
      <Column align="center">
        <IconTile source={BluetoothOff} tone="warning" size={64} />
      </Column>
      <CardHeading
        title={BLUETOOTH_OFF_PROBLEMS.includes(problem) ? BLUETOOTH_OFF_TITLE : title}
        message={message}
      />
      {action && <Button variant="tinted" {...action} />}
    </Card>
  );
}

function ScanStateCard({ scan }: { scan: EquipmentScan }): ReactElement {
  switch (scan.state) {
    case 'starting':
    case 'scanning':
      return <ScanningCard isCounting={scan.state === 'scanning'} />;
    case 'finished':
      return <FinishedCard scan={scan} />;
    default:
      return <ProblemCard problem={scan.state} />;
  }
}

/** The state of a scan and its results, for a parent that scrolls. */
export function EquipmentScanView({ scan }: { scan: EquipmentScan }): ReactElement {
  const { offeredUnits } = scan;
  return (
    <Column gap="md">
      <ScanStateCard scan={scan} />
      {offeredUnits.length > 0 && (
        <Section title={`Found ${offeredUnits.length}`}>
          <ListGroup>
            {offeredUnits.map((unit) => (
              <CheckRow
                key={unit.serial}
                title={unit.serial}
                subtitle={describeUnit(unit)}
                value={unit.isSelected}
                onChange={(isSelected) => scan.setSelected(unit.serial, isSelected)}
                trailing={
                  <Badge tone="success" label={unit.type === 'dehumidifier' ? 'Running' : 'On'} />
                }
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {scan.isLocationDenied && <LocationOffNotice />}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The radar card's height, so that the rows do not move under a finger when the scan ends.
  stateCard: { minHeight: 244, justifyContent: 'center' },
});
