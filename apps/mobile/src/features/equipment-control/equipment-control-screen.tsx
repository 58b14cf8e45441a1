import type { Row } from '@drying/protocol/tables';
import { useLocalSearchParams } from 'expo-router';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement } from 'react';
import { useRow } from '../../database/hooks/use-rows';
import { EmptyState } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import { Screen, ScreenContent } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { LocationOffNotice } from '../equipment-contacts/location-off-notice';
import { hasEquipmentControl } from '../inventory/describe-unit';
import { ConnectionBadge, DisconnectedNotice, DisconnectedState } from './connection-status';
import { FilterCard } from './filter-card';
import { FirmwareCard } from './firmware-card';
import { LiveReadingsCard } from './live-readings-card';
import { UnitActions } from './unit-actions';
import { UnitSettings } from './unit-settings';
import { useChamberName } from './use-chamber-name';
import { useControlSession } from './use-control-session';
import { useSendCommand } from './use-send-command';

function UnitControls({ unit }: { unit: Row<'equipment'> }): ReactElement {
  const { controlSession, state, isLocationDenied } = useControlSession(unit.serial);
  const sendCommand = useSendCommand(controlSession);
  const chamberName = useChamberName(unit.id);
  const { phase, status, info } = state;
  const isConnected = phase === 'connected';
  const Disconnected = status ? DisconnectedNotice : DisconnectedState;

  return (
    <Screen>
      <ScreenHeader title={unit.serial}>
        <ConnectionBadge state={state} />
      </ScreenHeader>
      <ScreenContent>
        {!isConnected && (
          <Disconnected
            phase={phase}
            serial={unit.serial}
            onReconnect={() => controlSession.connect()}
          />
        )}
        {status && (
          <>
            <LiveReadingsCard status={status} chamberName={chamberName} isLive={isConnected} />
            {status.alerts.map((alert, index) => (
              <Notice key={index} tone="danger" title="Unit alert" message={alert} />
            ))}
            <UnitSettings status={status} sendCommand={sendCommand} isDisabled={!isConnected} />
            <UnitActions sendCommand={sendCommand} isDisabled={!isConnected} />
            <FilterCard unit={unit} filterHours={status.filter_hours} />
            {status.fw !== null && (
              <FirmwareCard
                controlSession={controlSession}
                model={info.model}
                installedVersion={status.fw}
                isConnected={isConnected}
              />
            )}
            {isLocationDenied && <LocationOffNotice />}
          </>
        )}
      </ScreenContent>
    </Screen>
  );
}

export function EquipmentControlScreen(): ReactElement {
  const { equipmentId } = useLocalSearchParams<{ equipmentId: string }>();
  const unit = useRow('equipment', equipmentId);
  if (unit && hasEquipmentControl(unit)) return <UnitControls key={unit.id} unit={unit} />;
  return (
    <Screen>
      <ScreenHeader title={unit?.serial} />
      <EmptyState
        icon={BluetoothOff}
        tone="neutral"
        title={unit ? 'This unit has no remote controls' : 'Unit not found'}
        message="Choose a smart dehumidifier in Inventory to control it over Bluetooth."
      />
    </Screen>
  );
}
