import type { Route } from './http/route.ts';
import { alertRoutes } from './modules/alerts/routes.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { commissioningRoutes } from './modules/commissioning/routes.ts';
import { customerRoutes } from './modules/customers/routes.ts';
import { defectRoutes } from './modules/defects/routes.ts';
import { deviceIndexRoutes } from './modules/device-index/routes.ts';
import { deviceRoutes } from './modules/devices/routes.ts';
import { faultRoutes } from './modules/faults/routes.ts';
import { filingRoutes } from './modules/filings/routes.ts';
import { followUpRoutes } from './modules/follow-ups/routes.ts';
import { gatewayRoutes } from './modules/gateways/routes.ts';
import { healthRoutes } from './modules/health/routes.ts';
import { homeRoutes } from './modules/home/routes.ts';
import { importRoutes } from './modules/imports/routes.ts';
import { ingestRoutes } from './modules/ingest/routes.ts';
import { inverterRoutes } from './modules/inverter/routes.ts';
import { manualRoutes } from './modules/manuals/routes.ts';
import { mediaRoutes } from './modules/media/routes.ts';
import { modelRoutes } from './modules/models/routes.ts';
import { nearbyRoutes } from './modules/nearby/routes.ts';
import { notificationRoutes } from './modules/notifications/routes.ts';
import { orderRoutes } from './modules/orders/routes.ts';
import { qualityRoutes } from './modules/quality/routes.ts';
import { reportRoutes } from './modules/reports/routes.ts';
import { stockRoutes } from './modules/stock/routes.ts';
import { telemetryRoutes } from './modules/telemetry/routes.ts';
import { userRoutes } from './modules/users/routes.ts';

export const routes: Route[] = [
  ...alertRoutes,
  ...authRoutes,
  ...commissioningRoutes,
  ...customerRoutes,
  ...defectRoutes,
  ...deviceIndexRoutes,
  ...deviceRoutes,
  ...faultRoutes,
  ...filingRoutes,
  ...followUpRoutes,
  ...gatewayRoutes,
  ...healthRoutes,
  ...homeRoutes,
  ...importRoutes,
  ...ingestRoutes,
  ...inverterRoutes,
  ...manualRoutes,
  ...mediaRoutes,
  ...modelRoutes,
  ...nearbyRoutes,
  ...notificationRoutes,
  ...orderRoutes,
  ...qualityRoutes,
  ...reportRoutes,
  ...stockRoutes,
  ...telemetryRoutes,
  ...userRoutes,
];
