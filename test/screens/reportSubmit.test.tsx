import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ROUTINE_ANSWERS } from '../../dev/demo/demoReportAnswers';
import { buildFields, launchReview } from '../support/reportRecords';
import { readAllStoredText, waitForStoredText } from '../support/storage';
import { enterText, pressButton, signIn } from '../support/testApp';

function getSubmissions(app) {
  return app.getRequests('submitReport').map((request) => request.body);
}

async function submitAndOpenPdf() {
  await pressButton('Submit report');
  await screen.findByTestId('pdf-viewer');
}

async function submitOffline() {
  const app = await launchReview();
  await screen.findByText('Submit report');
  app.server.isOffline = true;
  await pressButton('Submit report');
  await screen.findByText('Report saved on this phone');
  await screen.findByText('Pending');
  return app;
}

async function correctAnswer(label, text) {
  const [link] = await screen.findAllByText(label);
  await act(async () => fireEvent.press(link));
  await enterText(label, text);
  await pressButton('Back to review');
}

async function addSignature() {
  await pressButton('Add signature');
  const pad = screen.getByTestId('signature-pad');
  fireEvent(pad, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(pad, 'responderGrant', {
    nativeEvent: { pageX: 26, pageY: 220, locationX: 10, locationY: 20 },
  });
  // The finger has left the pad, so the location is relative to another view.
  fireEvent(pad, 'responderMove', {
    nativeEvent: { pageX: 366, pageY: 195, locationX: 40, locationY: 30 },
  });
  fireEvent(pad, 'responderRelease');
  await pressButton('Use signature');
  await screen.findByText('Signed by Chen Wei');
}

it("sends parsed answers and the phone's UTC offset", async () => {
  const app = await launchReview({ tariffPerKwh: '0,8' });

  await submitAndOpenPdf();

  expect(getSubmissions(app)).toEqual([
    {
      deviceId: app.device.id,
      answers: ROUTINE_ANSWERS,
      submittedAt: expect.stringMatching(/[+-]\d\d:\d\d$/),
    },
  ]);
});

it('offers Submit only after the linked error is corrected', async () => {
  await launchReview({ supplyVoltageV: '' });
  await screen.findByText('1 answer to fix');
  expect(screen.queryByText('Submit report')).toBeNull();

  await correctAnswer('Supply voltage', '380');

  expect(await screen.findByText('Submit report')).toBeOnTheScreen();
});

it('sends one report for a double tap', async () => {
  const app = await launchReview();
  const button = await screen.findByText('Submit report');

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByTestId('pdf-viewer');
  expect(getSubmissions(app)).toHaveLength(1);
});

it('keeps the draft if the report cannot be enqueued', async () => {
  await launchReview();
  await waitForStoredText('prefill');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  await pressButton('Submit report');

  await screen.findByText(/Check that it has free storage/);
  expect(await readAllStoredText()).toContain('draft.report');
});

describe('signature', () => {
  it('is sent in canvas coordinates', async () => {
    const app = await launchReview();
    await addSignature();

    await submitAndOpenPdf();

    expect(getSubmissions(app)[0].signature).toEqual({
      signerName: 'Chen Wei',
      strokes: [
        [
          { x: 20, y: 40 },
          { x: 600, y: 0 },
        ],
      ],
    });
  });

  it('is not sent with answers that changed after signing', async () => {
    const app = await launchReview();
    await addSignature();

    await correctAnswer('Cost of this service', '9000');

    await screen.findByText(/Ask the customer to sign again/);
    await submitAndOpenPdf();
    expect(getSubmissions(app)[0].signature).toBeUndefined();
  });
});

describe('queued report', () => {
  it('opens its PDF when the connection returns', async () => {
    const app = await submitOffline();

    await app.reconnect();

    expect(await screen.findByTestId('pdf-viewer')).toBeOnTheScreen();
  });

  it('keeps all answers through a 500, a 401 and a captive portal, with restarts', async () => {
    const app = await submitOffline();
    async function waitForAttempt(startAttempt) {
      const attemptCount = getSubmissions(app).length;
      await startAttempt();
      await waitFor(() => expect(getSubmissions(app).length).toBeGreaterThan(attemptCount));
    }

    app.server.refuse('submitReport', 500);
    await waitForAttempt(app.reconnect);
    app.server.refuse('submitReport', 401);
    await waitForAttempt(app.restart);
    await screen.findByLabelText('Password');
    app.server.refusals.set('submitReport', { status: 200, body: '<html>Wi-Fi sign-in</html>' });
    await app.restart();
    await waitForAttempt(() => signIn(app.account));
    app.server.refusals.clear();
    await waitForAttempt(app.restart);

    expect(app.server.records.reports.map((report) => report.answers)).toEqual([ROUTINE_ANSWERS]);
  });

  it('removes a draft that an interrupted submit left behind', async () => {
    const app = await submitOffline();
    const queueKey = (await AsyncStorage.getAllKeys()).find((key) => key.startsWith('queue:'));
    await app.storeDraft({ fields: buildFields() }, queueKey.split(':').at(-1));

    await app.restart('reports');
    await app.reconnect();

    await screen.findByText('Normal');
    await waitFor(async () => expect(await readAllStoredText()).not.toContain('draft.report'));
  });
});

describe('rejected report', () => {
  async function submitRejectedReport() {
    const app = await launchReview();
    const errors = [{ path: 'answers.supplyVoltageV', message: 'Too small' }];
    app.server.refusals.set('submitReport', {
      status: 422,
      body: { code: 'invalid_input', errors },
    });
    await pressButton('Submit report');
    await screen.findByText("The report wasn't accepted");
    app.server.refusals.clear();
    return app;
  }

  it('is corrected and sent under the same id', async () => {
    const app = await submitRejectedReport();

    await pressButton('Edit');
    await screen.findByText('1 answer to fix');
    await correctAnswer('Supply voltage', '400');
    await submitAndOpenPdf();

    expect(app.server.records.reports).toMatchObject([
      {
        id: app.getRequests('submitReport')[0].params.id,
        answers: { ...ROUTINE_ANSWERS, supplyVoltageV: 400 },
      },
    ]);
  });

  it('closes its screen when it is discarded', async () => {
    await submitRejectedReport();

    await pressButton('Discard');
    await pressButton('Discard item');

    expect(await screen.findByRole('button', { name: /^Profile/ })).toBeOnTheScreen();
  });
});
