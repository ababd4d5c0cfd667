import { createSalesAccount, createSignedInClient, getDateFromToday } from './factories.ts';
import { uploadPhoto } from './media.ts';
import { createReport } from './reports.ts';
import { createFiling, createFollowUp, openOrder, updateCustomer } from './sales.ts';
import { fleetGateway, sendSamples } from './telemetry.ts';

export const ACCOUNT_POSITION = { lat: 31.3, lng: 120.62 };
export const ACCOUNT_PHONE = '+86 139 0000 4711';

async function createDefect(engineer, device) {
  const path = await uploadPhoto(engineer);
  const defect = {
    id: crypto.randomUUID(),
    deviceId: device.id,
    description: 'Oil leak',
    media: [{ path, kind: 'photo' }],
  };
  return (await engineer.post('/defects').send(defect).expect(201)).body;
}

async function sendReadings({ serialNo }) {
  await sendSamples([{ serialNo, ts: new Date().toISOString(), tempC: 80, faultCode: 'E12' }]);
  const params = [{ code: 'P0.01', name: 'Control mode', value: '2', unit: '' }];
  await fleetGateway.post('/ingest/inverter-params').send({ serialNo, params }).expect(204);
}

/** Creates a sales user whose customer has one record of every kind; `ids` holds their ids. */
export async function createPopulatedAccount() {
  const { sales, customer, device } = await createSalesAccount({
    ...ACCOUNT_POSITION,
    isNewSeries: true,
  });
  const engineer = await createSignedInClient({ roles: ['engineer', 'inspector'] });
  await updateCustomer(customer, { contactPhone: ACCOUNT_PHONE });
  await sendReadings(device);
  const defect = await createDefect(engineer, device);
  const qualityFile = { id: crypto.randomUUID(), qrCode: device.qrCode };
  await engineer.post('/quality-files').send(qualityFile).expect(201);

  const ids = {
    customers: customer.id,
    devices: device.id,
    defects: defect.id,
    media: defect.media[0].path.split('/').at(-1),
    alerts: (await sales.get('/alerts')).body.items[0].id,
    notifications: (await sales.get('/notifications')).body.items[0].id,
    reports: (await createReport(engineer, device)).id,
    filings: (await createFiling(sales)).id,
    'service-orders': (await openOrder(engineer, device)).id,
    'follow-ups': (await createFollowUp(sales, customer, { nextDate: getDateFromToday(0) })).id,
  };
  return { sales, engineer, customer, device, ids };
}
