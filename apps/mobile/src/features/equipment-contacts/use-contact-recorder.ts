import { useCallback, useEffect, useState } from 'react';
import { getErrorMessage } from '../../api/error-message';
import type { UnitContact } from '../../bluetooth/nearby-unit-reader';
import { useServices } from '../../platform/services-context';
import { useSession } from '../../session/hooks';
import { showToast } from '../../ui/toast';
import { ContactRecorder, type PhoneLocation } from './contact-recorder';

const UNKNOWN_LOCATION: PhoneLocation = { isDenied: false, position: null };

interface ContactRecording {
  recordContact(contact: UnitContact, isPowerCommanded?: boolean): void;
  phoneLocation: PhoneLocation;
}

export function useContactRecorder(): ContactRecording {
  const session = useSession();
  const { appState, location } = useServices();
  const [phoneLocation, setPhoneLocation] = useState(UNKNOWN_LOCATION);
  const [recorder] = useState(() => new ContactRecorder(session, location, setPhoneLocation));

  // Clears the "Location off" note when the user returns from granting it in Settings.
  const { isDenied } = phoneLocation;
  useEffect(() => {
    if (!isDenied) return;
    return appState.onResume(async () => {
      if ((await location.permission.get()) === 'granted') setPhoneLocation(UNKNOWN_LOCATION);
    });
  }, [appState, location, isDenied]);

  const recordContact = useCallback(
    (contact: UnitContact, isPowerCommanded?: boolean) => {
      recorder.recordContact(contact, isPowerCommanded).catch((error: unknown) => {
        showToast('danger', `${contact.serial}’s status was not saved`, getErrorMessage(error));
      });
    },
    [recorder],
  );
  return { recordContact, phoneLocation };
}
