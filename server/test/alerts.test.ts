import { describe, expect, it } from 'vitest';
import { alertJobs } from '../src/modules/alerts/jobs.ts';
import { DAY_MS } from '../src/utils/dates.ts';
import {
  createAdminClient,
  createCustomer,
  createDevice,
  createSalesAccount,
  createSignedInClient,
  getDateFromToday,
} from './support/factories.ts';
import { context, setCurrentTime } from './support/server.ts';

const DUE_SOON = { lastMaintenanceAt: getDateFromToday(-170) };

async function listDeviceAlerts(device) {
  const admin = await createAdminClient();
  return (await admin.get('/alerts').query({ deviceId: device.id })).body.items;
}

async function updateDevice(deviceId, changes) {
  const admin = await createAdminClient();
  await admin.patch(`/admin/devices/${deviceId}`).send(changes).expect(200);
}

async function createOpenAlert() {
  const [alert] = await listDeviceAlerts(await createDevice(DUE_SOON));
  return alert;
}

async function getUnreadCount(client) {
  return (await client.get('/home')).body.unreadNotificationCount;
}

describe('schedule alerts', () => {
  it('raises a maintenance alert with the due date', async () => {
    expect(await createOpenAlert()).toMatchObject({
      type: 'maintenance',
      status: 'open',
      dueDate: getDateFromToday(10),
    });
  });

  it.each([
    [31, []],
    [30, ['inspection']],
    [-1, ['inspection']],
  ])('with an inspection due in %i days raises %j', async (dayCount, expectedTypes) => {
    const device = await createDevice({ inspectionDueAt: getDateFromToday(dayCount) });

    expect((await listDeviceAlerts(device)).map((alert) => alert.type)).toEqual(expectedTypes);
  });

  it('clears the alert when the condition no longer holds', async () => {
    const device = await createDevice(DUE_SOON);

    await updateDevice(device.id, { lastMaintenanceAt: getDateFromToday(0) });

    expect(await listDeviceAlerts(device)).toMatchObject([{ status: 'cleared' }]);
  });

  it('updates the active alert when the due date is corrected', async () => {
    const device = await createDevice(DUE_SOON);

    await updateDevice(device.id, { maintenanceIntervalDays: 175 });

    expect(await listDeviceAlerts(device)).toMatchObject([{ dueDate: getDateFromToday(5) }]);
  });

  it('raises one alert when two runs of the job overlap', async () => {
    const device = await createDevice({ lastMaintenanceAt: getDateFromToday(-165) });
    setCurrentTime(Date.now() + DAY_MS);

    await Promise.all([alertJobs[0].run(context), alertJobs[0].run(context)]);

    expect(await listDeviceAlerts(device)).toHaveLength(1);
  });
});

describe('notifications', () => {
  it('go to the owner and the responsible engineer only', async () => {
    const responsibleEngineer = await createSignedInClient();
    const otherEngineer = await createSignedInClient();

    const { sales } = await createSalesAccount({
      ...DUE_SOON,
      responsibleEngineerId: responsibleEngineer.user.id,
    });

    const counts = await Promise.all(
      [sales, responsibleEngineer, otherEngineer].map(getUnreadCount),
    );
    expect(counts).toEqual([1, 1, 0]);
  });

  it('go to every engineer if the device has no responsible engineer', async () => {
    const engineers = [await createSignedInClient(), await createSignedInClient()];

    await createDevice(DUE_SOON);

    expect(await Promise.all(engineers.map(getUnreadCount))).toEqual([1, 1]);
  });

  it('go once to a user who is both the engineer and the owner', async () => {
    const client = await createSignedInClient({ roles: ['engineer', 'sales'] });
    const { id: customerId } = await createCustomer({ ownerUserId: client.user.id });

    await createDevice({ ...DUE_SOON, customerId, responsibleEngineerId: client.user.id });

    expect(await getUnreadCount(client)).toBe(1);
  });
});

describe('acknowledgement', async () => {
  const engineer = await createSignedInClient({ name: 'Mei Lin' });
  const acknowledge = (client, alert, note) =>
    client.post(`/alerts/${alert.id}/acknowledge`).send({ note });

  it("records the user's name and note", async () => {
    const response = await acknowledge(engineer, await createOpenAlert(), 'Booked');

    expect(response.body).toMatchObject({
      status: 'acknowledged',
      ackByName: 'Mei Lin',
      ackNote: 'Booked',
    });
  });

  it('is not changed by a later acknowledgement', async () => {
    const alert = await createOpenAlert();
    const firstResponse = await acknowledge(engineer, alert, 'First');

    const secondResponse = await acknowledge(await createSignedInClient(), alert, 'Second');

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it('is recorded on a cleared alert, which stays cleared', async () => {
    const alert = await createOpenAlert();
    await updateDevice(alert.deviceId, { lastMaintenanceAt: null });

    const response = await acknowledge(engineer, alert, 'Late');

    expect(response.body).toMatchObject({ status: 'cleared', ackNote: 'Late' });
  });
});

describe('scope', () => {
  it("lists only the own customers' alerts for sales", async () => {
    const { sales, device } = await createSalesAccount(DUE_SOON);
    await createSalesAccount(DUE_SOON);

    expect((await sales.get('/alerts')).body.items).toMatchObject([{ deviceId: device.id }]);
  });

  it("omits a device's active alerts for an inspector", async () => {
    const inspector = await createSignedInClient({ roles: ['inspector'] });
    const device = await createDevice(DUE_SOON);

    expect((await inspector.get(`/devices/${device.id}`)).body.activeAlerts).toEqual([]);
  });
});
