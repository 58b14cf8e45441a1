import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { SharedMimeType, Sharing } from '../sharing';
import { getFile } from './storage';

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedMimeType, string> = {
  'application/pdf': 'com.adobe.pdf',
  'application/zip': 'public.zip-archive',
  'text/csv': 'public.comma-separated-values-text',
};

export function createNativeSharing(): Sharing {
  return {
    // expo-sharing shares only files. The email subject is `title` on Android, `subject` on iOS.
    async shareText({ message, subject }) {
      await Share.share({ message, title: subject }, { subject });
    },

    shareFile: ({ path, mimeType, title }) =>
      shareAsync(getFile(path).uri, {
        mimeType,
        UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType],
        dialogTitle: title,
      }),
  };
}
