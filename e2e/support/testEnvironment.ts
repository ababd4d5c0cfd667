import { PREVIEW_PORT, SERVER_PORT } from '../../dev/environment/settings';

// Offset from the development ports, so that the tests run beside `npm run dev`.
const PORT_OFFSET = 100;

export const TEST_SERVER_PORT = SERVER_PORT + PORT_OFFSET;
export const TEST_PREVIEW_PORT = PREVIEW_PORT + PORT_OFFSET;
export const TEST_SERVER_URL = `http://127.0.0.1:${TEST_SERVER_PORT}`;
export const TEST_PREVIEW_URL = `http://localhost:${TEST_PREVIEW_PORT}`;

export const TEST_ADMIN = {
  name: 'Test Administrator',
  email: 'admin@plenum.test',
  phone: '+1 555 010 0000',
  roles: ['admin'],
  // Generated once in the main process; the workers inherit it.
  password: (process.env.TEST_ADMIN_PASSWORD ??= crypto.randomUUID()),
};
