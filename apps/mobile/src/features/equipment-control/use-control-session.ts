import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import {
  ControlSession,
  INITIAL_CONTROL_STATE,
  type ControlState,
} from '../../bluetooth/control-session';
import { useSession } from '../../session/hooks';
import { useBluetoothClient } from '../equipment-contacts/use-bluetooth-client';
import { useContactRecorder } from '../equipment-contacts/use-contact-recorder';

interface UnitControl {
  controlSession: ControlSession;
  state: ControlState;
  isLocationDenied: boolean;
}

/** Stays connected to the unit while the screen is focused, and records each contact. */
export function useControlSession(serial: string): UnitControl {
  const client = useBluetoothClient();
  const { clock } = useSession();
  const { recordContact, phoneLocation } = useContactRecorder();
  const isFocused = useIsFocused();
  const [state, setState] = useState(INITIAL_CONTROL_STATE);
  const controlSession = useMemo(
    () =>
      new ControlSession(client, {
        serial,
        getTimestamp: () => clock.getTimestamp(),
        onChange: setState,
        onContact: recordContact,
      }),
    [client, serial, clock, recordContact],
  );

  useEffect(() => {
    if (!isFocused) return;
    controlSession.connect();
    return () => controlSession.disconnect();
  }, [controlSession, isFocused]);

  return { controlSession, state, isLocationDenied: phoneLocation.isDenied };
}
