import { expect, it } from 'vitest';
import { createDevice, createSalesAccount, getDateFromToday } from './support/factories.ts';
import { createFollowUp } from './support/sales.ts';
import { sendSamples } from './support/telemetry.ts';

it('counts a device that has never connected as offline', async () => {
  const { sales, customer, device } = await createSalesAccount();
  await createDevice({ customerId: customer.id });
  await sendSamples([{ serialNo: device.serialNo, ts: new Date().toISOString(), tempC: 80 }]);

  const { body } = await sales.get('/home');

  expect(body.deviceCounts).toMatchObject({ total: 2, online: 1, offline: 1 });
});

it("lists the own customers' devices that need service, most urgent first", async () => {
  const { sales, customer } = await createSalesAccount({ lastMaintenanceAt: getDateFromToday(-1) });
  const customerId = customer.id;
  const dueDevice = await createDevice({ customerId, lastMaintenanceAt: getDateFromToday(-170) });
  const overdueDevice = await createDevice({
    customerId,
    lastMaintenanceAt: getDateFromToday(-200),
  });

  const { body } = await sales.get('/home');

  expect(body.serviceDueDevices).toMatchObject([{ id: overdueDevice.id }, { id: dueDevice.id }]);
});

it('lists a follow-up on its next action date', async () => {
  const { sales, customer } = await createSalesAccount();
  const { id } = await createFollowUp(sales, customer, { nextDate: getDateFromToday(0) });

  const { body } = await sales.get('/home');

  expect(body).toMatchObject({ dueFollowUpCount: 1, dueFollowUps: [{ id }] });
});
