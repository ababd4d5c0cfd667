import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { Context } from '../../context.ts';
import { writeOnce } from '../../database/idempotency.ts';
import { NotFoundError, ValidationError } from '../../http/problems.ts';
import type { StoredFile } from '../../http/responses.ts';
import { writeIntoStorage } from '../../storage/files.ts';
import { addDays, getToday } from '../../utils/dates.ts';
import { refreshScheduleAlerts } from '../alerts/schedule-alerts.ts';
import type { Device } from '../devices/schemas.ts';
import { getDevice } from '../devices/service.ts';
import { getTelemetryHistory } from '../telemetry/history.ts';
import type { User } from '../users/schemas.ts';
import { estimateValue } from './estimate.ts';
import { renderPdf } from './pdf/document.ts';
import { findReportRow, insertReport } from './repository.ts';
import type { MaintenanceReport, ReportSubmission } from './schemas.ts';
import { TEMPLATE_VERSION } from './template.ts';

export async function getReport(
  { database }: Context,
  user: User,
  id: string,
): Promise<MaintenanceReport> {
  const row = await findReportRow(database, user, id);
  if (!row) throw new NotFoundError('Report', id);

  const { pdfFile, ...report } = row;
  return { ...report, estimate: estimateValue(report.answers) };
}

export async function getReportPdf(
  { database }: Context,
  user: User,
  id: string,
): Promise<StoredFile> {
  const row = await findReportRow(database, user, id);
  if (!row) throw new NotFoundError('Report', id);
  return { relativePath: row.pdfFile, mediaType: 'application/pdf' };
}

/** `submittedAt` is written in the phone's UTC offset, so its date part is the phone's date. */
function getSubmitDate({ submittedAt }: ReportSubmission): string {
  return submittedAt.slice(0, 10);
}

function validateSubmitDate(submitDate: string, today: string): void {
  const latestDate = addDays(today, 1);
  if (submitDate > latestDate) {
    const message = `Expected a date on or before ${latestDate}`;
    throw new ValidationError([{ path: 'submittedAt', message }], 'submitted_in_future');
  }
}

async function renderSubmission(
  { config, pool }: Context,
  author: User,
  device: Device,
  id: string,
  submission: ReportSubmission,
): Promise<Buffer> {
  return renderPdf({
    id,
    serviceCompanyName: config.companyName,
    currency: config.currency,
    timeZone: config.timeZone,
    device,
    authorName: author.name,
    submitDate: getSubmitDate(submission),
    answers: submission.answers,
    signature: submission.signature ?? null,
    history: await getTelemetryHistory(pool, device.id, '30d', submission.submittedAt),
  });
}

export async function submitReport(
  context: Context,
  user: User,
  id: string,
  submission: ReportSubmission,
): Promise<MaintenanceReport> {
  const { config, database } = context;
  const today = getToday(config.timeZone);
  const submitDate = getSubmitDate(submission);
  validateSubmitDate(submitDate, today);
  const device = await getDevice(context, user, submission.deviceId);

  // Each attempt has its own file name, so a concurrent attempt cannot replace the stored PDF.
  const pdfFile = `reports/${submitDate.slice(0, 7)}/${randomUUID()}.pdf`;
  const isRepeat = (await findReportRow(database, user, id)) !== undefined;
  if (!isRepeat) {
    const pdf = await renderSubmission(context, user, device, id, submission);
    await writeIntoStorage(config, pdf, pdfFile);
  }

  // Set before the commit: if the commit's outcome is unknown, the file must stay.
  let isPdfReferenced = false;
  try {
    await writeOnce(database, { id, userId: user.id, content: submission }, async (transaction) => {
      await insertReport(transaction, {
        id,
        deviceId: device.id,
        customerId: device.customerId,
        authorId: user.id,
        templateVersion: TEMPLATE_VERSION,
        answers: JSON.stringify(submission.answers),
        signature: submission.signature ? JSON.stringify(submission.signature) : null,
        submittedAt: new Date(submission.submittedAt).toISOString(),
        submitDate,
        pdfFile,
      });
      await refreshScheduleAlerts(transaction, today, [device.id]);
      isPdfReferenced = true;
    });
  } finally {
    if (!isPdfReferenced) await rm(path.join(config.mediaDirectory, pdfFile), { force: true });
  }
  return getReport(context, user, id);
}
