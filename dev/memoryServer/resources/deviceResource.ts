import type { Device, DeviceFilter, DeviceModel, DeviceSummary } from '../../../src/types/api';
import { buildPage, getById, matchesFilter, matchesSearch, requireRecord } from '../responses';
import type { MemoryResource } from '../types';

export type DeviceRecords = { devices: Device[]; models: DeviceModel[]; isIndexComplete: boolean };

export const DEVICE_FILTERS: Record<DeviceFilter, (device: Device) => boolean> = {
  online: (device) => device.online,
  offline: (device) => !device.online,
  service_due: (device) => device.dueStatus === 'due_soon' || device.dueStatus === 'overdue',
};

function summarizeDevice(device: Device): DeviceSummary {
  const {
    id,
    serialNo,
    qrCode,
    model,
    isNewSeries,
    companyName,
    lastMaintenanceAt,
    nextMaintenanceAt,
  } = device;
  return {
    id,
    serialNo,
    qrCode,
    model,
    isNewSeries,
    companyName,
    lastMaintenanceAt,
    nextMaintenanceAt,
  };
}

export const deviceResource: MemoryResource<DeviceRecords> = {
  createRecords: () => ({ devices: [], models: [], isIndexComplete: true }),
  handlers: {
    listDevices: ({ records, query }) => {
      const devices = records.devices
        .filter((device) => matchesSearch(query.q, device.serialNo, device.companyName))
        .filter((device) => matchesFilter(device, { customerId: query.customerId }))
        .filter((device) => !query.filter || DEVICE_FILTERS[query.filter](device));
      return buildPage(devices, query);
    },
    getDevice: ({ records, params }) => getById(records.devices, params.id),
    lookUpDevice: ({ records, query }) =>
      requireRecord(
        records.devices.find((device) => matchesFilter(device, query)),
        'device_not_registered',
      ),
    getDeviceIndex: ({ records }) => ({
      version: crypto.randomUUID(),
      isComplete: records.isIndexComplete,
      devices: records.devices.map(summarizeDevice),
    }),
    listModels: ({ records, query }) => buildPage(records.models, query),
  },
};
