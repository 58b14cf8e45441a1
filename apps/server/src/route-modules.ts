import type { ServerContext } from './context';
import type { App } from './http/app';
import { registerAccountRoutes } from './modules/accounts/account-routes';
import { registerAlertRoutes } from './modules/alerts/alert-routes';
import { registerEquipmentRoutes } from './modules/equipment/equipment-routes';
import { registerCompanyExportRoutes } from './modules/company-export/export-routes';
import { registerFirmwareRoutes } from './modules/firmware/firmware-routes';
import { registerGatewayRoutes } from './modules/gateways/gateway-routes';
import { registerGeocodingRoutes } from './modules/geocoding/geocoding-routes';
import { registerHealthRoutes } from './modules/health/health-routes';
import { registerLogoRoutes } from './modules/logo/logo-routes';
import { registerPhotoRoutes } from './modules/photos/photo-routes';
import { registerPublicLogRoutes } from './modules/share/public-log-routes';
import { registerShareRoutes } from './modules/share/share-routes';
import { registerSyncRoutes } from './modules/sync/sync-routes';
import { registerTeamRoutes } from './modules/team/team-routes';

export type RouteModule = (app: App, context: ServerContext) => void | Promise<void>;

export const ROUTE_MODULES: RouteModule[] = [
  registerHealthRoutes,
  registerAccountRoutes,
  registerTeamRoutes,
  registerSyncRoutes,
  registerAlertRoutes,
  registerEquipmentRoutes,
  registerGatewayRoutes,
  registerFirmwareRoutes,
  registerShareRoutes,
  registerPublicLogRoutes,
  registerLogoRoutes,
  registerGeocodingRoutes,
  registerCompanyExportRoutes,
  registerPhotoRoutes,
];
