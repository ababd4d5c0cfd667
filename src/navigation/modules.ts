import { accountRoutes } from '../screens/account/routes';
import { alertRoutes } from '../screens/alerts/routes';
import { certificationRoutes } from '../screens/certification/routes';
import { commissioningRoutes } from '../screens/commissioning/routes';
import { customerRoutes } from '../screens/customers/routes';
import { defectRoutes } from '../screens/defects/routes';
import { deviceRoutes } from '../screens/devices/routes';
import { filingRoutes } from '../screens/filings/routes';
import { nearbyRoutes } from '../screens/nearby/routes';
import { notificationRoutes } from '../screens/notifications/routes';
import { orderRoutes } from '../screens/orders/routes';
import { outboxRoutes } from '../screens/outbox/routes';
import { qualityRoutes } from '../screens/quality/routes';
import { reportRoutes } from '../screens/reports/routes';
import { scanRoutes } from '../screens/scan/routes';
import { machineStockRoutes, postTreatmentStockRoutes } from '../screens/stock/routes';
import { toolboxRoutes } from '../screens/toolbox/routes';
import type { CurrentUser, HomeSummary, Permission, Role } from '../types/api';
import type { Presentation } from '../types/presentation';
import { formatCount } from '../utils/numbers';
import { filterPermitted } from '../utils/permissions';
import type { ModuleRoute, RootStackParams, RouteName } from './types';

type RouteWithoutParams = {
  [Name in RouteName]: undefined extends RootStackParams[Name] ? Name : never;
}[RouteName];

type TileCounts = {
  summary: HomeSummary | undefined;
  reportDraftCount: number;
  unsentDefectCount: number;
};

type ModuleTile = Presentation & {
  routeName: RouteWithoutParams;
  description: string;
  /** The tile comes first for a user with this role, whose main work it is. */
  primaryRole?: Role;
  /** Replaces the description while there is something to report. */
  getStatus?: (counts: TileCounts) => string | null;
};

type AppModule = {
  /** Omitted if every user has the module. The server derives permissions from the user's roles. */
  permission?: Permission;
  routes: ModuleRoute[];
  tile?: ModuleTile;
};

function describeCount(
  count: number | undefined,
  singular: string,
  plural = singular,
): string | null {
  return count ? formatCount(count, singular, plural) : null;
}

/** Drives both the Home tiles, in this order, and the registered routes. */
const MODULES: AppModule[] = [
  {
    permission: 'customers.manage',
    routes: customerRoutes,
    tile: {
      label: 'My customers',
      icon: 'people',
      tone: 'violet',
      routeName: 'CustomerList',
      description: 'Contacts, follow-ups',
      primaryRole: 'sales',
      getStatus: ({ summary }) => describeCount(summary?.dueFollowUpCount, 'to follow up'),
    },
  },
  {
    permission: 'devices.read',
    routes: deviceRoutes,
    tile: {
      label: 'Devices',
      icon: 'speedometer',
      tone: 'info',
      routeName: 'DeviceList',
      description: 'Live readings',
      getStatus: ({ summary }) => describeCount(summary?.deviceCounts.offline, 'offline'),
    },
  },
  {
    permission: 'alerts.read',
    routes: alertRoutes,
    tile: {
      label: 'Alerts',
      icon: 'warning',
      tone: 'error',
      routeName: 'AlertList',
      description: 'Faults and reminders',
      getStatus: ({ summary }) => describeCount(summary?.alertCounts.open, 'open'),
    },
  },
  {
    permission: 'reports.read',
    routes: reportRoutes,
    tile: {
      label: 'Reports',
      icon: 'document-text',
      tone: 'orange',
      routeName: 'ReportList',
      description: 'Maintenance visits',
      getStatus: ({ reportDraftCount }) => describeCount(reportDraftCount, 'draft', 'drafts'),
    },
  },
  {
    permission: 'devices.read',
    routes: certificationRoutes,
    tile: {
      label: 'Certification',
      icon: 'shield-checkmark',
      tone: 'success',
      routeName: 'Certification',
      description: 'Scan to check',
    },
  },
  {
    permission: 'nearby.read',
    routes: nearbyRoutes,
    tile: {
      label: 'Nearby',
      icon: 'navigate',
      tone: 'teal',
      routeName: 'Nearby',
      description: 'Map and directions',
    },
  },
  {
    permission: 'orders.read',
    routes: orderRoutes,
    tile: {
      label: 'Service orders',
      icon: 'construct',
      tone: 'violet',
      routeName: 'OrderList',
      description: 'After-sales work',
      getStatus: ({ summary }) =>
        describeCount(summary?.orderCounts.inProgress, 'in progress') ??
        describeCount(summary?.orderCounts.open, 'open'),
    },
  },
  {
    permission: 'defects.read',
    routes: defectRoutes,
    tile: {
      label: 'Defects',
      icon: 'camera',
      tone: 'warning',
      routeName: 'DefectList',
      description: 'Photos and video',
      getStatus: ({ unsentDefectCount }) => describeCount(unsentDefectCount, 'not uploaded'),
    },
  },
  {
    routes: toolboxRoutes,
    tile: {
      label: 'Toolbox',
      icon: 'briefcase',
      tone: 'info',
      routeName: 'Toolbox',
      description: 'Fault codes, manuals',
    },
  },
  {
    permission: 'quality.read',
    routes: qualityRoutes,
    tile: {
      label: 'Quality files',
      icon: 'ribbon',
      tone: 'violet',
      routeName: 'QualityFileList',
      description: 'Factory inspections',
      primaryRole: 'inspector',
    },
  },
  {
    permission: 'filings.manage',
    routes: filingRoutes,
    tile: {
      label: 'Filing',
      icon: 'business',
      tone: 'warning',
      routeName: 'FilingList',
      description: 'Future partners',
      primaryRole: 'sales',
    },
  },
  {
    permission: 'machineStock.read',
    routes: machineStockRoutes,
    tile: {
      label: 'Machine stock',
      icon: 'cube',
      tone: 'orange',
      routeName: 'MachineStock',
      description: 'By model and channel',
      primaryRole: 'sales',
    },
  },
  {
    permission: 'postTreatmentStock.read',
    routes: postTreatmentStockRoutes,
    tile: {
      label: 'Post-treatment stock',
      icon: 'layers',
      tone: 'teal',
      routeName: 'PostTreatmentStock',
      description: 'Tanks, dryers, filters',
      primaryRole: 'sales',
    },
  },
  { permission: 'devices.read', routes: scanRoutes },
  { permission: 'devices.commission', routes: commissioningRoutes },
  { routes: notificationRoutes },
  { routes: outboxRoutes },
  { routes: accountRoutes },
];

export function listModuleRoutes(user: CurrentUser): ModuleRoute[] {
  return filterPermitted(MODULES, user).flatMap(({ routes }) => filterPermitted(routes, user));
}

export function listModuleTiles(user: CurrentUser): ModuleTile[] {
  const tiles = filterPermitted(MODULES, user).flatMap(({ tile }) => tile ?? []);
  const isPrimary = (tile: ModuleTile): boolean =>
    user.roles.some((role) => role === tile.primaryRole);
  return [...tiles.filter(isPrimary), ...tiles.filter((tile) => !isPrimary(tile))];
}
