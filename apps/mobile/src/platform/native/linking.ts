import { Linking as NativeLinking, Platform } from 'react-native';
import type { Linking } from '../linking';

function getDirectionsUrl(address: string): string {
  const destination = encodeURIComponent(address);
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `geo:0,0?q=${destination}`;
}

/** An extension ("ext. 12", "x12", "#12") follows a comma, which the dialer treats as a pause. */
function getPhoneCallUrl(phoneNumber: string): string {
  return `tel:${phoneNumber.replace(/[x#]/i, ',').replace(/[^\d+,]/g, '')}`;
}

export function createNativeLinking(): Linking {
  return {
    openDirections: (address) => NativeLinking.openURL(getDirectionsUrl(address)),
    openPhoneCall: (phoneNumber) => NativeLinking.openURL(getPhoneCallUrl(phoneNumber)),
    openSettings: () => NativeLinking.openSettings(),
  };
}
