import moment from 'moment';
import type { ReportDevice, ReportDraft } from '../stores/reportDraftStore';
import type { QueueEntry } from '../sync/queue/types';
import type { ReportAnswers, ReportSubmission, ReportTemplate, Signature } from '../types/api';
import type { ReportFields } from './reportFields';
import { collectAnswers } from './reportValidation';

export function buildEmptyDraft({ id, serialNo, model, companyName }: ReportDevice): ReportDraft {
  return { device: { id, serialNo, model, companyName }, fields: {}, stepIndex: 0, signOff: null };
}

/** Reopens a rejected report on its review page, with the answers that the server refused marked. */
export function buildDraftFromEntry(
  template: ReportTemplate,
  { payload, rejection }: QueueEntry<'submitReport'>,
): ReportDraft {
  const { answers, signature } = payload.submission;
  const rejectedPaths = rejection?.problem.errors?.map(({ path }) => path) ?? [];
  const fields: ReportFields = {};
  for (const [key, answer] of Object.entries(answers)) {
    fields[key] = {
      input: answer === null ? null : String(answer),
      isRejected: rejectedPaths.includes(`answers.${key}`),
    };
  }
  return {
    device: payload.device,
    fields,
    stepIndex: template.sections.length,
    signOff: signature ? { signature, answers } : null,
  };
}

/** Returns the signature unless an answer has changed since the customer signed. */
export function getValidSignature(
  template: ReportTemplate,
  { fields, signOff }: ReportDraft,
): Signature | undefined {
  if (signOff === null) return undefined;

  const isUnchanged =
    JSON.stringify(signOff.answers) === JSON.stringify(collectAnswers(template, fields));
  return isUnchanged ? signOff.signature : undefined;
}

/** Requires a draft without invalid items. */
export function buildSubmission(template: ReportTemplate, draft: ReportDraft): ReportSubmission {
  return {
    deviceId: draft.device.id,
    // The server generates the ReportAnswers type from the descriptors that it serves as `template`.
    answers: collectAnswers(template, draft.fields) as ReportAnswers,
    // With the phone's UTC offset, from which the server takes the maintenance date.
    submittedAt: moment().toISOString(true),
    signature: getValidSignature(template, draft),
  };
}
