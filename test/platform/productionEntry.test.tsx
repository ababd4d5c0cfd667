import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getItemAsync } from 'expo-secure-store';
import '../../index';
import { buildCurrentUser } from '../../dev/memoryServer/resources/accountResource';
import { writeStoredUser } from '../../src/sync/session/sessionStorage';
import { buildAccount } from '../support/records';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => {
  process.env.PLENUM_SERVER_URL = 'https://plenum.test';
  const actual = jest.requireActual('expo-constants');
  const expoConfig = jest.requireActual('../../app.config').default;
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(), deleteItemAsync: jest.fn() }));

jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

// The Expo presets have no native module for these libraries. Their adapters have their own tests.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-video', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-webview', () => ({}));

const [[ProductionApp]] = registerRootComponent.mock.calls;

it('mounts Sign-in without a stored session', async () => {
  getItemAsync.mockResolvedValue(null);

  render(<ProductionApp />);

  expect(await screen.findByLabelText('Phone number or e-mail')).toBeOnTheScreen();
});

it('mounts Home with a stored session', async () => {
  const account = buildAccount();
  await writeStoredUser(buildCurrentUser(account));
  getItemAsync.mockResolvedValue(account.token);

  render(<ProductionApp />);

  expect(await screen.findByText(account.name)).toBeOnTheScreen();
});
