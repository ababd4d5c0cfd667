import type { DueFollowUp } from '../../../src/types/api';
import { getToday } from '../../../src/utils/dates';
import { getById } from '../responses';
import type { Handlers } from '../types';
import { countAlerts } from './alertResource';
import type { CustomerRecords } from './customerResource';
import { DEVICE_FILTERS } from './deviceResource';

function listDueFollowUps({ customers, followUps }: CustomerRecords): DueFollowUp[] {
  return followUps.flatMap(({ id, customerId, note, nextDate }) => {
    if (nextDate === null || nextDate > getToday()) return [];
    const { companyName, contactPhone } = getById(customers, customerId);
    return { id, customerId, companyName, contactPhone, note, nextDate };
  });
}

export const homeHandlers: Handlers = {
  getHomeSummary: ({ records, user }) => {
    const dueFollowUps = listDueFollowUps(records);
    const serviceDueDevices = records.devices.filter(DEVICE_FILTERS.service_due);
    return {
      deviceCounts: {
        total: records.devices.length,
        online: records.devices.filter(DEVICE_FILTERS.online).length,
        offline: records.devices.filter(DEVICE_FILTERS.offline).length,
        serviceDue: serviceDueDevices.length,
      },
      alertCounts: countAlerts(records.alerts),
      orderCounts: {
        open: records.orders.filter(({ status }) => status === 'open').length,
        inProgress: records.orders.filter(({ status }) => status === 'in_progress').length,
      },
      dueFollowUps,
      dueFollowUpCount: dueFollowUps.length,
      serviceDueDevices: user.roles.includes('sales') ? serviceDueDevices : [],
      unreadNotificationCount: records.notifications.filter(({ read }) => !read).length,
    };
  },
};
