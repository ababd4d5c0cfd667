import type { Generated, GeneratedAlways } from 'kysely';

export type DeviceTables = {
  devices: {
    id: Generated<string>;
    deviceKey: GeneratedAlways<number>;
    serialNo: string;
    foldedSerialNo: GeneratedAlways<string>;
    qrCode: string;
    model: string;
    series: string | null;
    isNewSeries: Generated<boolean>;
    customerId: string | null;
    responsibleEngineerId: string | null;
    lat: number | null;
    lng: number | null;
    lastMaintenanceAt: string | null;
    maintenanceIntervalDays: Generated<number>;
    nextMaintenanceAt: GeneratedAlways<string | null>;
    nextServiceRunHours: number | null;
    inspectionDueAt: string | null;
    searchText: GeneratedAlways<string>;
  };
};
