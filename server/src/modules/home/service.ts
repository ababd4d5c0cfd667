import type { Context } from '../../context.ts';
import { getToday } from '../../utils/dates.ts';
import { countAlerts } from '../alerts/repository.ts';
import { hasPermission } from '../auth/permissions.ts';
import { listOwnServiceDueDevices } from '../device-index/repository.ts';
import { countDevices } from '../devices/repository.ts';
import { listDueFollowUps } from '../follow-ups/repository.ts';
import { countUnreadNotifications } from '../notifications/repository.ts';
import { countOrders } from '../orders/repository.ts';
import type { User } from '../users/schemas.ts';
import type { HomeSummary } from './schemas.ts';

const PREVIEW_ROW_COUNT = 3;

export async function getHomeSummary(
  { config, database }: Context,
  user: User,
): Promise<HomeSummary> {
  const today = getToday(config.timeZone);
  const managesCustomers = hasPermission(user.roles, 'customers.manage');

  const [
    deviceCounts,
    alertCounts,
    orderCounts,
    { followUps: dueFollowUps, dueCount: dueFollowUpCount },
    serviceDueDevices,
    unreadNotificationCount,
  ] = await Promise.all([
    countDevices(database, user, today),
    countAlerts(database, user, {}),
    countOrders(database, user),
    listDueFollowUps(database, user, today, PREVIEW_ROW_COUNT),
    managesCustomers ? listOwnServiceDueDevices(database, user, today, PREVIEW_ROW_COUNT) : [],
    countUnreadNotifications(database, user.id),
  ]);
  return {
    deviceCounts,
    alertCounts,
    orderCounts,
    dueFollowUps,
    dueFollowUpCount,
    serviceDueDevices,
    unreadNotificationCount,
  };
}
