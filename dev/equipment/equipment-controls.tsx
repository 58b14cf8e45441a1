/** The dev panel's section for the simulated radio and units. */
import { EQUIPMENT_TYPE_LABELS } from '@drying/domain/labels';
import type { BluetoothAdapterState } from '@drying/mobile/src/platform/bluetooth';
import { Button } from '@drying/mobile/src/ui/button';
import { ChipGroup } from '@drying/mobile/src/ui/chips';
import { ListGroup, SwitchRow } from '@drying/mobile/src/ui/list';
import { Section } from '@drying/mobile/src/ui/section';
import type { Option } from '@drying/mobile/src/ui/segmented-control';
import { useReducer, useState, type ReactElement } from 'react';
import type { SimulatedBluetooth } from './simulated-bluetooth';
import { SimulatedDehumidifier } from './simulated-dehumidifier';
import type { SimulatedUnit, WriteFault } from './simulated-unit';

const DROPPED_CHUNK_INDEX = 40;

const ADAPTER_OPTIONS: Option<BluetoothAdapterState>[] = [
  { value: 'PoweredOn', label: 'On' },
  { value: 'PoweredOff', label: 'Off' },
  { value: 'Unsupported', label: 'Unsupported' },
];

const RSSI_OPTIONS: Option<number>[] = [
  { value: -58, label: '−58 dBm' },
  { value: -80, label: '−80 dBm' },
  { value: -92, label: '−92 dBm' },
  { value: 127, label: 'Unavailable' },
];

const WRITE_FAULT_OPTIONS: Option<WriteFault>[] = [
  { value: 'none', label: 'Writes work' },
  { value: 'write_error', label: 'Writes fail' },
  { value: 'rejection', label: 'Refuses' },
  { value: 'no_reply', label: 'No reply' },
];

/** Returns a function that wraps a mutation of the simulation so that the panel shows it. */
function useMutation(): <Value>(mutate: (value: Value) => unknown) => (value: Value) => void {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  return (mutate) => (value) => {
    mutate(value);
    rerender();
  };
}

function DehumidifierControls({ unit }: { unit: SimulatedDehumidifier }): ReactElement {
  const createHandler = useMutation();
  const { radio, state } = unit;
  return (
    <>
      <ChipGroup
        label="Commands"
        options={WRITE_FAULT_OPTIONS}
        value={radio.writeFault}
        onChange={createHandler((fault: WriteFault) => (radio.writeFault = fault))}
      />
      <ListGroup>
        <SwitchRow
          title="Power"
          subtitle="The switch on the unit"
          value={state.power}
          onChange={createHandler((power) => (state.power = power))}
        />
        <SwitchRow
          title="Pump fault"
          value={state.alerts.length > 0}
          onChange={createHandler((isOn) => (state.alerts = isOn ? ['Pump hose blocked'] : []))}
        />
        <SwitchRow
          title="Disconnect during the next firmware install"
          value={radio.disconnectAtChunkIndex !== null}
          onChange={createHandler(
            (isOn) => (radio.disconnectAtChunkIndex = isOn ? DROPPED_CHUNK_INDEX : null),
          )}
        />
      </ListGroup>
    </>
  );
}

interface UnitControlsProps {
  bluetooth: SimulatedBluetooth;
  unit: SimulatedUnit;
}

function UnitControls({ bluetooth, unit }: UnitControlsProps): ReactElement {
  const createHandler = useMutation();
  return (
    <Section title={`${EQUIPMENT_TYPE_LABELS[unit.type]} ${unit.serial}`}>
      <ListGroup>
        <SwitchRow
          title="In range"
          value={unit.radio.isInRange}
          onChange={createHandler((isInRange) => bluetooth.setInRange(unit, isInRange))}
        />
      </ListGroup>
      <ChipGroup
        label="Signal"
        options={RSSI_OPTIONS}
        value={unit.radio.rssi ?? 127}
        onChange={createHandler((rssi: number) => (unit.radio.rssi = rssi))}
      />
      {unit instanceof SimulatedDehumidifier && <DehumidifierControls unit={unit} />}
      <Button variant="tinted" label="Disconnect" onPress={() => bluetooth.disconnectUnit(unit)} />
    </Section>
  );
}

export function EquipmentControls({ bluetooth }: { bluetooth: SimulatedBluetooth }): ReactElement {
  const createHandler = useMutation();
  const [serial, setSerial] = useState(bluetooth.units[0]?.serial ?? '');
  const selectedUnit = bluetooth.units.find((unit) => unit.serial === serial);
  return (
    <>
      <Section title="Bluetooth" note="The permission applies from the next screen that scans.">
        <ChipGroup
          label="Adapter"
          options={ADAPTER_OPTIONS}
          value={bluetooth.adapterState}
          onChange={createHandler((state: BluetoothAdapterState) =>
            bluetooth.setAdapterState(state),
          )}
        />
        <ListGroup>
          <SwitchRow
            title="Allow Bluetooth"
            value={bluetooth.isPermissionGranted}
            onChange={createHandler((isGranted) => (bluetooth.isPermissionGranted = isGranted))}
          />
        </ListGroup>
      </Section>
      <Section title="Simulated equipment">
        <ChipGroup
          label="Unit"
          options={bluetooth.units.map((unit) => ({ value: unit.serial, label: unit.serial }))}
          value={serial}
          onChange={setSerial}
        />
      </Section>
      {selectedUnit && <UnitControls bluetooth={bluetooth} unit={selectedUnit} />}
    </>
  );
}
