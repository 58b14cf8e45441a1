import { useCallback, type ReactElement } from 'react';
import { useServices } from '../../platform/services-context';
import { LocationOffNotice } from '../equipment-contacts/location-off-notice';
import { usePermissionStatus } from './use-permission-status';

/** The "Location off" note while the permission is denied. It never prompts. */
export function LocationPermissionNotice(): ReactElement | null {
  const { location } = useServices();
  const status = usePermissionStatus(useCallback(() => location.permission.get(), [location]));
  return status === 'denied' ? <LocationOffNotice /> : null;
}
