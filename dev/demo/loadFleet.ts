import type { Customer, Device, NewCustomer, NewDevice, NewUser } from '../../src/types/api';
import { type ApiSession, openApiSession } from '../environment/apiSession';
import { TEST_LOGINS } from '../testLogins';
import type { DemoContext } from './demoContext';
import { DEMO_CUSTOMERS } from './demoCustomers';
import { DEMO_DEVICES, type DemoDevice, getDemoQrCode } from './demoDevices';
import { DEMO_MODELS } from './demoModels';
import { getDateFromToday, pickCyclic } from './sequences';

type Sessions = DemoContext['sessions'];

async function createAccounts(serverUrl: string): Promise<Sessions> {
  const admin = await openApiSession(serverUrl, TEST_LOGINS.admin);

  async function createAccount(user: NewUser): Promise<ApiSession> {
    await admin.call('POST', '/admin/users', user);
    return openApiSession(serverUrl, user);
  }

  return {
    admin,
    engineer: await createAccount(TEST_LOGINS.engineer),
    secondEngineer: await createAccount(TEST_LOGINS.secondEngineer),
    sales: await createAccount(TEST_LOGINS.sales),
    secondSales: await createAccount(TEST_LOGINS.secondSales),
    inspector: await createAccount(TEST_LOGINS.inspector),
  };
}

function buildNewDevice(device: DemoDevice, sessions: Sessions, customers: Customer[]): NewDevice {
  const { serialNo, model, customerIndex, daysSinceMaintenance, daysUntilInspection } = device;
  const factoryValues = {
    serialNo,
    qrCode: getDemoQrCode(serialNo),
    model: model.model,
    series: model.isNewSeries ? 'PM variable speed' : 'FS fixed speed',
    isNewSeries: model.isNewSeries,
  };
  if (customerIndex === null) return factoryValues;

  const site = pickCyclic(DEMO_CUSTOMERS, customerIndex);
  return {
    ...factoryValues,
    customerId: pickCyclic(customers, customerIndex).id,
    responsibleEngineerId: sessions[site.engineer].user.id,
    lat: site.lat,
    lng: site.lng,
    lastMaintenanceAt:
      daysSinceMaintenance === null ? null : getDateFromToday(-daysSinceMaintenance),
    inspectionDueAt: daysUntilInspection === null ? null : getDateFromToday(daysUntilInspection),
  };
}

export async function loadFleet(serverUrl: string): Promise<DemoContext> {
  const sessions = await createAccounts(serverUrl);
  const { call } = sessions.admin;

  for (const { model, isNewSeries, ...ratings } of DEMO_MODELS) {
    await call('PUT', `/admin/models/${model}`, ratings);
  }
  const customers = await Promise.all(
    DEMO_CUSTOMERS.map(({ companyName, contactPhone, region, owner }) => {
      const customer: NewCustomer = {
        companyName,
        contactPhone,
        region,
        ownerUserId: sessions[owner].user.id,
      };
      return call<Customer>('POST', '/admin/customers', customer);
    }),
  );
  const devices: Device[] = [];
  for (const device of DEMO_DEVICES) {
    devices.push(await call('POST', '/admin/devices', buildNewDevice(device, sessions, customers)));
  }
  return { serverUrl, sessions, customers, devices };
}
