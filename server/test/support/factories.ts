import { insertSession } from '../../src/modules/auth/repository.ts';
import { generateToken, hashToken } from '../../src/modules/auth/tokens.ts';
import { createUser } from '../../src/modules/users/service.ts';
import { addDays, getToday } from '../../src/utils/dates.ts';
import { context, createClient } from './server.ts';

export const PASSWORD = 'correct horse battery';

let lastSequenceNumber = 0;

export function getNextSequenceNumber() {
  lastSequenceNumber += 1;
  return String(lastSequenceNumber).padStart(5, '0');
}

/** Returns the YYYY-MM-DD date `dayCount` days from today in the server's time zone. */
export function getDateFromToday(dayCount) {
  return addDays(getToday(context.config.timeZone), dayCount);
}

export function buildUser(overrides = {}) {
  const sequenceNumber = getNextSequenceNumber();
  return {
    name: `User ${sequenceNumber}`,
    email: `user${sequenceNumber}@example.com`,
    phone: `+1 555 01${sequenceNumber}`,
    roles: ['engineer'],
    password: PASSWORD,
    ...overrides,
  };
}

export async function createSessionClient(user) {
  const token = generateToken();
  await insertSession(context.database, user.id, hashToken(token));
  return Object.assign(createClient(token), { user, token });
}

/** Creates a user and returns a client with `user` and `token` properties. */
export async function createSignedInClient(overrides = {}) {
  return createSessionClient(await createUser(context, buildUser(overrides)));
}

const adminUser = await createUser(context, buildUser({ roles: ['admin'] }));

/** Opens a new session on each call, because a test may move the clock past an older one's expiry. */
export function createAdminClient() {
  return createSessionClient(adminUser);
}

export async function createCustomer(overrides = {}) {
  const admin = await createAdminClient();
  const customer = { companyName: `Company ${getNextSequenceNumber()}`, ...overrides };
  return (await admin.post('/admin/customers').send(customer).expect(201)).body;
}

export function buildDevice(overrides = {}) {
  const sequenceNumber = getNextSequenceNumber();
  return {
    serialNo: `SN-${sequenceNumber}`,
    qrCode: `QR-${sequenceNumber}`,
    model: 'PM-75',
    ...overrides,
  };
}

export async function createDevice(overrides = {}) {
  const admin = await createAdminClient();
  return (await admin.post('/admin/devices').send(buildDevice(overrides)).expect(201)).body;
}

/** Creates a sales user with one customer, which has one device. */
export async function createSalesAccount(deviceOverrides = {}) {
  const sales = await createSignedInClient({ roles: ['sales'] });
  const customer = await createCustomer({ ownerUserId: sales.user.id });
  const device = await createDevice({ customerId: customer.id, ...deviceOverrides });
  return { sales, customer, device };
}

export function getItemIds(response) {
  return response.body.items.map((item) => item.id);
}
