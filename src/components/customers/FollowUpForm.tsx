import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import * as Yup from 'yup';
import { useSaveFollowUp } from '../../hooks/customers/useFollowUps';
import { type FollowUpValues, useFollowUpDraftStore } from '../../stores/followUpDraftStore';
import type { NewFollowUp } from '../../types/api';
import { getToday } from '../../utils/dates';
import { buildTextSchema } from '../../utils/textSchema';
import { DiscardGuard } from '../forms/DiscardGuard';
import { Form } from '../forms/Form';
import { FormBody } from '../forms/FormBody';
import { SubmitButton } from '../forms/SubmitButton';
import { BottomBar } from '../layout/BottomBar';
import { CardListSkeleton } from '../states/Skeleton';
import { FollowUpFields } from './FollowUpFields';

const MAX_NOTE_LENGTH = 2000;

const schema = Yup.object({
  note: buildTextSchema(MAX_NOTE_LENGTH).required('Write what happened'),
  date: Yup.string()
    .required()
    .test('is-not-future', 'Choose today or an earlier day', (date) => date <= getToday()),
  nextDate: Yup.string().test(
    'is-not-before-date',
    "The next action can't be before the follow-up",
    (nextDate, context) => !nextDate || nextDate >= context.resolve(Yup.ref<string>('date')),
  ),
});

type Props = {
  customerId: string;
  companyName: string;
  /** The rejected follow-up to correct. */
  followUp?: NewFollowUp;
  onSaved: () => void;
};

function buildInitialValues(followUp: NewFollowUp | undefined): FollowUpValues {
  if (!followUp) return { note: '', date: getToday(), nextDate: '' };
  return { note: followUp.note, date: followUp.date, nextDate: followUp.nextDate ?? '' };
}

export function FollowUpForm({ customerId, companyName, followUp, onSaved }: Props): ReactElement {
  const saveFollowUp = useSaveFollowUp();
  const { drafts, isLoaded, hasWriteError, saveDraft, deleteDraft } = useFollowUpDraftStore();
  const [id] = useState(() => followUp?.id ?? randomUUID());
  const draftId = followUp?.id ?? customerId;
  const draft = drafts.find((candidate) => candidate.id === draftId);

  async function handleSubmit({ note, date, nextDate }: FollowUpValues): Promise<void> {
    await saveFollowUp({
      customerId,
      companyName,
      followUp: { id, note: note.trim(), date, nextDate: nextDate || null },
    });
    await deleteDraft(draftId);
    onSaved();
  }

  if (!isLoaded) return <CardListSkeleton cardCount={2} />;
  return (
    <Form
      initialValues={draft?.content ?? buildInitialValues(followUp)}
      schema={schema}
      onChange={(values) => void saveDraft(draftId, values)}
      onSubmit={handleSubmit}
    >
      <FormBody>
        <FollowUpFields />
      </FormBody>
      <BottomBar>
        <SubmitButton label="Save follow-up" icon="checkmark" />
      </BottomBar>
      {hasWriteError && <DiscardGuard />}
    </Form>
  );
}
