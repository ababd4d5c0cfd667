// storedFormat1.json is what version 1.0.0 leaves on a phone. Never edit it to make a test pass:
// migrate the stored data instead, and add a fixture for the new format.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { createRuntime } from '../../src/sync/runtime';
import { buildCapturedPhotos } from '../support/defectRecords';
import { buildAlert, buildDevice } from '../support/records';
import { createReportApp } from '../support/reportRecords';
import { buildCustomer, buildOrder } from '../support/salesRecords';
import { pressButton } from '../support/testApp';
import { buildResponse, throwNetworkError } from '../support/testQueue';
import fixture from './fixtures/storedFormat1.json';

function getStoredDraft(kind) {
  const entries = Object.entries(fixture.asyncStorage);
  const [, { record }] = entries.find(([key]) => key.startsWith(`draft.${kind}:`));
  return record;
}

const user = fixture.asyncStorage['session.user'];
const device = buildDevice(getStoredDraft('report').content.device);
const alert = buildAlert(device, { id: getStoredDraft('acknowledgement').id });
const customer = buildCustomer({ id: getStoredDraft('followUp').id, ownerUserId: user.id });
const order = buildOrder({ id: getStoredDraft('orderClosure').id, status: 'in_progress' });
const defectFormPath = `defects/new?defectId=${getStoredDraft('defect').id}`;

/** Creates a phone that holds the fixture. `answerWrite` receives every request except a GET. */
async function createUpgradedApp(answerWrite = throwNetworkError) {
  const app = await createReportApp({
    isSignedIn: false,
    records: {
      accounts: [{ ...user, token: fixture.secureStore['session.token'] }],
      devices: [device],
      alerts: [alert],
      customers: [customer],
      orders: [order],
    },
  });
  const { server, secureStore, files } = app.platform;
  server.adapter = async (config) =>
    config.method === 'get' ? app.server.adapter(config) : answerWrite(config);

  for (const [key, value] of Object.entries(fixture.secureStore)) {
    await secureStore.setItem(key, value);
  }
  for (const [key, value] of Object.entries(fixture.asyncStorage)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
  for (const [path, text] of Object.entries(fixture.files)) await files.writeText(path, text);
  return app;
}

async function launchUpgradedApp(path) {
  await (await createUpgradedApp()).launch(path);
}

it('resumes the session without a connection', async () => {
  const app = await createUpgradedApp();
  app.server.isOffline = true;

  await app.launch();

  expect(await screen.findByText(user.name)).toBeOnTheScreen();
});

describe('drafts', () => {
  it.each([
    ['Acknowledgement draft', `alerts/${alert.id}?sheet=acknowledge`],
    ['Defect draft', defectFormPath],
    ['Filing draft', 'filings/new'],
    ['Follow-up draft', `customers/${customer.id}/follow-up`],
    ['Report draft', `devices/${device.id}/report`],
  ])('opens a form with "%s"', async (draftText, path) => {
    await launchUpgradedApp(path);

    expect(await screen.findByDisplayValue(draftText)).toBeOnTheScreen();
  });

  it('opens the closing note of an order', async () => {
    await launchUpgradedApp(`orders/${order.id}`);

    await pressButton('Close order');

    expect(await screen.findByDisplayValue('Closure draft')).toBeOnTheScreen();
  });

  it('shows the note of a quality stage', async () => {
    await launchUpgradedApp('quality-files/code/QR%3ASN-200?stage=test');

    expect(await screen.findByText('Stage note draft')).toBeOnTheScreen();
  });

  it("adds an interrupted capture to the defect draft's photo", async () => {
    const app = await createUpgradedApp();
    app.platform.media.interruptedCapture = buildCapturedPhotos(1);

    await app.launch(defectFormPath);

    expect(await screen.findByText('2 of 9')).toBeOnTheScreen();
  });
});

describe('the queue', () => {
  it('shows the reason of a rejected entry', async () => {
    await launchUpgradedApp('outbox');

    expect(await screen.findByText(/no longer assigned to you/)).toBeOnTheScreen();
  });

  it('sends every waiting operation with its attachments', async () => {
    const requests = [];
    const { platform } = await createUpgradedApp((config) => {
      const { url, data } = config;
      if (url === '/media')
        return buildResponse(config, 201, { path: `${url}/${data.get('file')}` });
      requests.push({ url, body: JSON.parse(data) });
      return buildResponse(config, 201, { id: crypto.randomUUID() });
    });
    const runtime = createRuntime(platform);
    const stopRuntime = runtime.start();

    await runtime.sessionManager.restoreSession();

    await waitFor(() => expect(requests).toEqual(fixture.expectedRequests)).finally(stopRuntime);
  });
});
