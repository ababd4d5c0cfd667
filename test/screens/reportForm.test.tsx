import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { Field } from '../../src/components/forms/Field';
import { createReportApp, launchReportForm, STEP_INDEXES } from '../support/reportRecords';
import { readAllStoredText, waitForStoredText } from '../support/storage';
import { enterText, pressButton } from '../support/testApp';

jest.mock('../../src/components/forms/Field', () => ({
  Field: jest.fn(jest.requireActual('../../src/components/forms/Field').Field),
}));

const PREFILL = {
  values: [
    { key: 'siteContactName', value: 'Chen Wei', source: 'previous' },
    { key: 'stationLocation', value: 'Building B', source: 'previous' },
    { key: 'runHours', value: 8412, source: 'telemetry' },
    { key: 'nextServiceRunHours', value: 10_412, source: 'derived' },
  ],
  telemetryAt: new Date().toISOString(),
  previousAnswers: { dischargeTemperatureC: 84 },
};
const WITH_PREFILL = { records: { reportPrefill: PREFILL } };

async function openStep(shortTitle) {
  const tab = await screen.findByRole('tab', { name: new RegExp(`^${shortTitle}`) });
  await act(async () => fireEvent.press(tab));
}

async function enterAndLeave(label, text) {
  await enterText(label, text);
  fireEvent(screen.getByLabelText(label), 'blur');
}

describe('draft', () => {
  it('reopens at the same step with its input after a restart', async () => {
    const app = await launchReportForm();
    await pressButton('Next: Value');
    await enterText('Electricity price', '0,8');

    await app.restart(app.formPath);

    expect(await screen.findByLabelText('Electricity price')).toHaveDisplayValue('0,8');
    expect(screen.getByText('Draft saved')).toBeOnTheScreen();
  });

  it('is not created by prefill alone', async () => {
    await launchReportForm(WITH_PREFILL);

    await screen.findByDisplayValue('Chen Wei');

    expect(await readAllStoredText()).not.toContain('draft.report');
  });

  it('reports a failed save until a retry succeeds', async () => {
    await launchReportForm(WITH_PREFILL);
    await waitForStoredText('Chen Wei');
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

    await enterText('Site contact', 'Anna');
    expect(screen.queryByText('Draft saved')).toBeNull();
    await pressButton(/Draft not saved/);

    expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
  });
});

describe('prefill', () => {
  it('names the source of a live reading', async () => {
    await launchReportForm(WITH_PREFILL);

    await openStep('Operation');

    expect(await screen.findByText(/^Live at \d\d:\d\d$/)).toBeOnTheScreen();
  });

  it('keeps typed input when it arrives late', async () => {
    const app = await createReportApp(WITH_PREFILL);
    app.server.refuse('getReportPrefill', 503);
    await app.launch(app.formPath);
    await enterText('Site contact', 'Anna');

    app.server.refusals.clear();
    await app.reconnect();

    await screen.findByDisplayValue('Building B');
    expect(screen.getByLabelText('Site contact')).toHaveDisplayValue('Anna');
  });

  it('takes no reading, and nothing derived from one, from the cache', async () => {
    const app = await launchReportForm(WITH_PREFILL);
    await waitForStoredText('Chen Wei');
    app.server.isOffline = true;

    await app.restart(app.formPath);

    await screen.findByDisplayValue('Chen Wei');
    expect(screen.getByText(/ 2 of 46 answered/)).toBeOnTheScreen();
  });

  it('uses the stored model for an unopened device while the server does not answer', async () => {
    const app = await createReportApp({
      records: { models: [{ model: 'PM-75', ratedPowerKw: 75 }] },
    });
    await app.launch();
    for (const name of ['reportTemplate', 'deviceIndex', 'models'])
      await app.waitForReferenceData(name);
    app.platform.server.adapter = () => new Promise(() => {});

    await app.restart(app.formPath);

    await screen.findByText('From model');
    expect(screen.getByLabelText('Rated power')).toHaveDisplayValue('75');
  });

  it('derives the next service from typed run hours', async () => {
    await launchReportForm(WITH_PREFILL);
    await openStep('Operation');

    await enterText('Total running hours', '9000');

    await openStep('Consumables');
    expect(screen.getByLabelText('Next service at')).toHaveDisplayValue('11000');
  });
});

describe('input', () => {
  it.each([
    ['Supply voltage', '-380', 'Enter 0 or more'],
    ['Total running hours', '4,000', 'Type 4000 for thousands, or 4'],
    ['Discharge pressure', '7,5,1', 'Enter a number, such as 7.5'],
    ['Discharge temperature', '104', 'Above the usual range. Last visit: 84 °C'],
    ['Loaded hours', '9000', 'More than the total running hours'],
  ])('answers %s = %s with "%s"', async (label, text, expectedMessage) => {
    await launchReportForm({ ...WITH_PREFILL, draft: { stepIndex: STEP_INDEXES.operation } });

    await enterAndLeave(label, text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('restores the typed value when Not measured is unticked', async () => {
    await launchReportForm({ draft: { stepIndex: STEP_INDEXES.operation } });
    await enterText('Vibration', '2.8');
    const toggle = screen.getByRole('checkbox', { name: 'Not measured: Vibration' });

    fireEvent.press(toggle);
    expect(screen.getByLabelText('Vibration')).toHaveDisplayValue('');
    fireEvent.press(toggle);

    expect(screen.getByLabelText('Vibration')).toHaveDisplayValue('2.8');
  });

  it('renders only the edited field on a keystroke', async () => {
    await launchReportForm(WITH_PREFILL);
    await waitForStoredText('Chen Wei');
    Field.mockClear();

    await enterText('Rated power', '7');

    expect(Field.mock.calls.map(([props]) => props.name)).toEqual(['ratedPowerKw']);
  });
});

if (Platform.OS === 'android') {
  it('returns to the previous step on the back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await launchReportForm();
    await pressButton('Next: Value');

    const [, handleBackPress] = addListener.mock.lastCall;
    await act(async () => handleBackPress());

    await waitFor(() => expect(screen.getByText('Station basics')).toBeOnTheScreen());
  });
}
