import { getDateFromToday } from '../../dev/demo/sequences';

let lastSequenceNumber = 0;

function getNextSequenceNumber() {
  lastSequenceNumber += 1;
  return String(lastSequenceNumber).padStart(3, '0');
}

export function buildAccount(overrides = {}) {
  const sequenceNumber = getNextSequenceNumber();
  return {
    id: crypto.randomUUID(),
    name: 'Mei Lin',
    email: `user${sequenceNumber}@example.com`,
    phone: `+1 555 0100 ${sequenceNumber}`,
    roles: ['engineer'],
    isActive: true,
    createdAt: '2026-01-05T08:00:00.000Z',
    password: 'correct horse',
    token: crypto.randomUUID(),
    ...overrides,
  };
}

export function buildDevice(overrides = {}) {
  const serialNo = overrides.serialNo ?? `SN-${getNextSequenceNumber()}`;
  return {
    id: crypto.randomUUID(),
    serialNo,
    qrCode: `QR:${serialNo}`,
    model: 'PM-75',
    series: null,
    isNewSeries: false,
    customerId: crypto.randomUUID(),
    companyName: 'Acme Metal',
    responsibleEngineerId: null,
    responsibleEngineerName: null,
    lat: null,
    lng: null,
    online: true,
    lastSeenAt: new Date().toISOString(),
    readings: { pressureBar: 7.4, tempC: 82, currentA: 118, freqHz: 48.5, runHours: 8412 },
    activeAlerts: [],
    lastMaintenanceAt: getDateFromToday(-30),
    maintenanceIntervalDays: 180,
    nextMaintenanceAt: getDateFromToday(150),
    nextServiceRunHours: null,
    dueStatus: 'valid',
    inspectionDueAt: null,
    ...overrides,
  };
}

export function buildAlert(device, overrides = {}) {
  return {
    id: crypto.randomUUID(),
    deviceId: device.id,
    serialNo: device.serialNo,
    model: device.model,
    companyName: device.companyName,
    type: 'high_temp',
    faultCode: null,
    measuredValue: 104,
    limitValue: 100,
    dueDate: null,
    raisedAt: new Date().toISOString(),
    clearedAt: null,
    status: 'open',
    ackBy: null,
    ackByName: null,
    ackAt: null,
    ackNote: null,
    ...overrides,
  };
}
