import { createAdminClient, getDateFromToday, getNextSequenceNumber } from './factories.ts';

export function buildFollowUp(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    note: 'Quoted a dryer',
    date: getDateFromToday(0),
    ...overrides,
  };
}

export async function createFollowUp(client, customer, overrides = {}) {
  const path = `/customers/${customer.id}/follow-ups`;
  return (await client.post(path).send(buildFollowUp(overrides)).expect(201)).body;
}

export function buildFiling(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    company: `Prospect ${getNextSequenceNumber()}`,
    contact: 'Wen Zhao',
    phone: '+86 512 5550 7001',
    region: 'Kunshan',
    note: '',
    ...overrides,
  };
}

export async function createFiling(client, overrides = {}) {
  return (await client.post('/filings').send(buildFiling(overrides)).expect(201)).body;
}

export async function openOrder(client, device, overrides = {}) {
  const order = { id: crypto.randomUUID(), deviceId: device.id, fault: 'Oil leak', ...overrides };
  return (await client.post('/service-orders').send(order).expect(201)).body;
}

export async function updateCustomer(customer, changes) {
  const admin = await createAdminClient();
  await admin.patch(`/admin/customers/${customer.id}`).send(changes).expect(200);
}
