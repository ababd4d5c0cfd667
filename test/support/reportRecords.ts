import { ROUTINE_ANSWERS } from '../../dev/demo/demoReportAnswers';
import { buildTemplate } from '../../server/src/modules/reports/template';
import { openRecordStorage } from '../../src/stores/recordStorage';
import { buildEmptyDraft } from '../../src/utils/reportDrafts';
import { buildDevice } from './records';
import { createTestApp } from './testApp';

export const STEP_INDEXES = { station: 0, value: 1, operation: 2, consumables: 3, review: 4 };

export function buildFields(overrides = {}) {
  const answers = Object.entries({ ...ROUTINE_ANSWERS, ...overrides });
  return Object.fromEntries(
    answers.map(([key, answer]) => [key, { input: answer === null ? null : String(answer) }]),
  );
}

export function buildReport(device, overrides = {}) {
  const id = crypto.randomUUID();
  return {
    id,
    deviceId: device.id,
    serialNo: device.serialNo,
    companyName: device.companyName,
    authorName: 'Tom Berg',
    overallCondition: 'normal',
    submitDate: '2026-07-23',
    pdfPath: `/reports/${id}/pdf`,
    ...overrides,
  };
}

/** Creates a test app whose server has one device and the real server's report template. */
export async function createReportApp({ records, ...options } = {}) {
  const device = buildDevice();
  const app = await createTestApp({
    ...options,
    records: { devices: [device], reportTemplate: buildTemplate('USD'), ...records },
  });
  return {
    ...app,
    device,
    formPath: `devices/${device.id}/report`,
    /** Stores a draft as an earlier run of the app would have. Call it before `launch`. */
    storeDraft: (content, id = crypto.randomUUID()) =>
      openRecordStorage('draft.report', app.account.id).write({
        id,
        updatedAt: new Date().toISOString(),
        content: { ...buildEmptyDraft(device), ...content },
      }),
  };
}

/** Opens the report form, on a stored draft if `draft` is given. */
export async function launchReportForm({ draft, ...options } = {}) {
  const app = await createReportApp(options);
  if (draft) await app.storeDraft(draft);
  await app.launch(app.formPath);
  return app;
}

export function launchReview(answers = {}) {
  return launchReportForm({
    draft: { stepIndex: STEP_INDEXES.review, fields: buildFields(answers) },
  });
}
