import { screen } from '@testing-library/react-native';
import { buildDevice } from '../support/records';
import { buildReport, createReportApp, launchReview } from '../support/reportRecords';
import { pressButton, scanCode } from '../support/testApp';

const DRAFT = { fields: { siteContactName: { input: 'Anna' } } };

async function launchListWithDraft() {
  const app = await createReportApp();
  await app.storeDraft(DRAFT);
  await app.launch('reports');
}

it('starts a report for a chosen device', async () => {
  const app = await createReportApp();
  await app.launch('reports');

  await pressButton('Start report');
  await pressButton(new RegExp(app.device.serialNo));

  expect(await screen.findByText(`${app.device.serialNo} · Report`)).toBeOnTheScreen();
});

it('resumes a draft', async () => {
  await launchListWithDraft();

  await pressButton('Continue');

  expect(await screen.findByLabelText('Site contact')).toHaveDisplayValue('Anna');
});

it("resumes a draft from Home's card", async () => {
  const app = await createReportApp();
  await app.storeDraft(DRAFT);
  await app.launch();

  await pressButton(new RegExp(`Continue report · ${app.device.serialNo}`));

  expect(await screen.findByLabelText('Site contact')).toHaveDisplayValue('Anna');
});

it("removes Home's card with the last draft", async () => {
  await launchListWithDraft();
  await pressButton('Delete');
  await pressButton('Delete draft');

  await pressButton('Go back');

  await screen.findByText('Certification');
  expect(screen.queryByText(/Continue report/)).toBeNull();
});

it("resumes a scanned device's draft", async () => {
  const app = await createReportApp();
  await app.storeDraft(DRAFT);
  await app.launch('scan');
  await scanCode(app.device.qrCode);

  await pressButton('Continue report');

  expect(await screen.findByLabelText('Site contact')).toHaveDisplayValue('Anna');
});

it('deletes a draft after confirmation', async () => {
  await launchListWithDraft();

  await pressButton('Delete');
  await pressButton('Delete draft');

  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
});

it('lists a pending report although past reports cannot be loaded', async () => {
  const app = await launchReview();
  await screen.findByText('Submit report');
  app.server.isOffline = true;
  await pressButton('Submit report');

  await app.restart('reports');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(await screen.findByText(/Couldn't load past reports/)).toBeOnTheScreen();
});

it('lists a report once when its response was lost', async () => {
  const app = await launchReview();
  app.server.lostResponses.add('submitReport');
  await pressButton('Submit report');
  await screen.findByText('Pending');

  await app.restart('reports');

  await screen.findByText('Normal');
  expect(screen.getAllByText(app.device.serialNo)).toHaveLength(1);
});

it("omits other devices' drafts and reports from a device's list", async () => {
  const app = await createReportApp();
  const otherDevice = buildDevice();
  app.server.records.devices.push(otherDevice);
  app.server.records.reports.push(buildReport(app.device));
  await app.storeDraft(DRAFT);

  await app.launch(`reports?deviceId=${otherDevice.id}`);

  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
});

describe('for sales', () => {
  async function launchList() {
    const report = buildReport(buildDevice());
    const app = await createReportApp({ roles: ['sales'], records: { reports: [report] } });
    await app.launch('reports');
    await screen.findByText('23 Jul 2026');
    return { app, report };
  }

  it("opens a report's PDF", async () => {
    const { app, report } = await launchList();

    await pressButton(new RegExp(report.serialNo));

    await screen.findByTestId('pdf-viewer');
    expect(app.platform.documents.downloads[0].uri).toContain(report.pdfPath);
  });

  it('offers no new report', async () => {
    await launchList();

    expect(screen.queryByRole('button', { name: 'New report' })).toBeNull();
  });
});
