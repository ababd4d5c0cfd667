import { randomInt } from 'node:crypto';
import { openApiSession } from '../../dev/environment/apiSession';
import { TEST_ADMIN, TEST_SERVER_URL } from './testEnvironment';

let adminSession;

/** Returns digits that keep one test's records distinct from another's. */
export function generateSuffix() {
  return String(randomInt(10_000_000, 100_000_000));
}

export async function callAsAdmin(method, path, body) {
  adminSession ??= await openApiSession(TEST_SERVER_URL, TEST_ADMIN);
  return adminSession.call(method, path, body);
}

/** Creates a user and returns its session: `{ user, token, password, call }`. */
export async function createSession(overrides = {}) {
  const suffix = generateSuffix();
  const user = {
    name: 'Mei Lin',
    email: `user${suffix}@plenum.test`,
    phone: `+1 55${suffix}`,
    roles: ['engineer'],
    password: crypto.randomUUID(),
    ...overrides,
  };
  await callAsAdmin('POST', '/admin/users', user);
  return { ...(await openApiSession(TEST_SERVER_URL, user)), password: user.password };
}

export function createCustomer(overrides = {}) {
  return callAsAdmin('POST', '/admin/customers', {
    companyName: `Company ${generateSuffix()}`,
    ...overrides,
  });
}

export function createDevice(overrides = {}) {
  const suffix = generateSuffix();
  return callAsAdmin('POST', '/admin/devices', {
    serialNo: `SN-${suffix}`,
    qrCode: `QR-${suffix}`,
    model: 'PM-75',
    ...overrides,
  });
}
