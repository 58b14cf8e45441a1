import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AlertDelivery } from '../features/alerts/alert-delivery';
import { JobGeocoder } from '../features/job-location/job-geocoder';
import { LogoDownloader } from '../features/logo/logo-downloader';
import { PhotoUploader } from '../features/photos/photo-uploader';
import { useAuth } from '../session/hooks';

export function SignedInLayout(): ReactElement | null {
  // The navigator removes this layout one render after the session ends.
  if (useAuth().status !== 'signed_in') return null;
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <AlertDelivery />
      <PhotoUploader />
      <JobGeocoder />
      <LogoDownloader />
    </>
  );
}
