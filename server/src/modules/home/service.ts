import type { Context } from '../../context.ts';
import { getToday } from '../../utils/dates.ts';
import { countAlerts } from '../alerts/repository.ts';
import { countDevices } from '../devices/repository.ts';
import { countUnreadNotifications } from '../notifications/repository.ts';
import type { User } from '../users/schemas.ts';
import type { HomeSummary } from './schemas.ts';

export async function getHomeSummary(
  { config, database }: Context,
  user: User,
): Promise<HomeSummary> {
  const [deviceCounts, alertCounts, unreadNotificationCount] = await Promise.all([
    countDevices(database, user, getToday(config.timeZone)),
    countAlerts(database, user, {}),
    countUnreadNotifications(database, user.id),
  ]);
  return { deviceCounts, alertCounts, unreadNotificationCount };
}
