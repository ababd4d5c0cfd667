import { createStore, type StoreApi } from 'zustand';
import type { ReportTemplate, Signature } from '../types/api';
import { type AnswerRecord, listItems, type ReportFields } from '../utils/reportFields';
import { updateDerivedFields } from '../utils/reportPrefill';
import { collectAnswers } from '../utils/reportValidation';
import { type ReportDraft, useReportDraftStore } from './reportDraftStore';

export type ReportFormSource = { reportId: string; template: ReportTemplate; draft: ReportDraft };

export type ReportFormState = ReportDraft & {
  reportId: string;
  template: ReportTemplate;
  previousAnswers: AnswerRecord;
  /** False while the form holds prefilled values only. Leaving it then leaves no draft behind. */
  isStarted: boolean;
  /** Empty fields show an error only after the review page was opened. */
  hasOpenedReview: boolean;
  /** The item that a link on the review page opened. */
  targetKey: string | null;
  saveDraft: () => void;
  setInput: (key: string, input: string | null) => void;
  setSignature: (signature: Signature | null) => void;
  applyPrefill: (prefilledFields: ReportFields, previousAnswers: AnswerRecord) => void;
  openStep: (stepIndex: number) => void;
  openItem: (key: string) => void;
};

export type ReportFormStore = StoreApi<ReportFormState>;

/**
 * The state of one open report form, saved as a draft on every change. Each field subscribes to
 * its own value; Formik's context would render every field on each keystroke.
 */
export function createReportFormStore({
  reportId,
  template,
  draft,
}: ReportFormSource): ReportFormStore {
  const items = listItems(template);
  const reviewStepIndex = template.sections.length;

  return createStore<ReportFormState>((set, get) => {
    function saveChanges(changes: Partial<ReportFormState>): void {
      set({ ...changes, isStarted: true });
      const { device, fields, stepIndex, signOff } = get();
      void useReportDraftStore
        .getState()
        .saveDraft(reportId, { device, fields, stepIndex, signOff });
    }

    return {
      ...draft,
      reportId,
      template,
      previousAnswers: {},
      isStarted: Object.keys(draft.fields).length > 0,
      hasOpenedReview: draft.stepIndex === reviewStepIndex,
      targetKey: null,

      saveDraft: () => saveChanges({}),

      setInput: (key, input) =>
        saveChanges({ fields: updateDerivedFields(items, { ...get().fields, [key]: { input } }) }),

      setSignature: (signature) =>
        saveChanges({
          signOff: signature && { signature, answers: collectAnswers(template, get().fields) },
        }),

      applyPrefill: (prefilledFields, previousAnswers) => {
        const { isStarted, fields: currentFields } = get();
        // In a started form the user may have typed or checked any value, so none is replaced.
        const keptFields = isStarted ? currentFields : {};
        const fields = updateDerivedFields(items, { ...prefilledFields, ...keptFields });
        set({ fields, previousAnswers });
        if (isStarted && Object.keys(fields).some((key) => !currentFields[key])) saveChanges({});
      },

      openStep: (stepIndex) =>
        saveChanges({
          stepIndex,
          targetKey: null,
          hasOpenedReview: get().hasOpenedReview || stepIndex === reviewStepIndex,
        }),

      openItem: (key) =>
        saveChanges({
          stepIndex: template.sections.findIndex((section) =>
            section.items.some((item) => item.key === key),
          ),
          targetKey: key,
        }),
    };
  });
}
