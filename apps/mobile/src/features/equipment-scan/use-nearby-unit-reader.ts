import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { NearbyUnitReader, type NearbyUnitReaderOptions } from '../../bluetooth/nearby-unit-reader';
import { useSession } from '../../session/hooks';
import type { PhoneLocation } from '../equipment-contacts/contact-recorder';
import { useBluetoothClient } from '../equipment-contacts/use-bluetooth-client';
import { useContactRecorder } from '../equipment-contacts/use-contact-recorder';

type Options = Pick<NearbyUnitReaderOptions, 'shouldRead' | 'refreshIntervalMs' | 'onChange'> & {
  isEnabled: boolean;
};

/** Reads nearby units and records each contact, while `isEnabled` and the screen is focused. */
export function useNearbyUnitReader(options: Options): PhoneLocation {
  const client = useBluetoothClient();
  const { clock } = useSession();
  const { recordContact, phoneLocation } = useContactRecorder();
  const isActive = useIsFocused() && options.isEnabled;
  const { refreshIntervalMs } = options;
  const shouldRead = useEffectEvent(options.shouldRead);
  const onChange = useEffectEvent(options.onChange);

  useEffect(() => {
    if (!isActive) return;
    const reader = new NearbyUnitReader(client, {
      refreshIntervalMs,
      shouldRead,
      onChange,
      onContact: recordContact,
      getTimestamp: () => clock.getTimestamp(),
    });
    return () => reader.stop();
  }, [isActive, client, clock, recordContact, refreshIntervalMs]);

  return phoneLocation;
}
