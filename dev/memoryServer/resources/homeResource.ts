import type { MemoryResource } from '../types';
import { countAlerts } from './alertResource';
import { DEVICE_FILTERS } from './deviceResource';

export type HomeRecords = { unreadNotificationCount: number };

export const homeResource: MemoryResource<HomeRecords> = {
  createRecords: () => ({ unreadNotificationCount: 0 }),
  handlers: {
    getHomeSummary: ({ records }) => ({
      deviceCounts: {
        total: records.devices.length,
        online: records.devices.filter(DEVICE_FILTERS.online).length,
        offline: records.devices.filter(DEVICE_FILTERS.offline).length,
        serviceDue: records.devices.filter(DEVICE_FILTERS.service_due).length,
      },
      alertCounts: countAlerts(records.alerts),
      unreadNotificationCount: records.unreadNotificationCount,
    }),
  },
};
