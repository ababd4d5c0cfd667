import { randomUUID } from 'expo-crypto';
import type { FormikHelpers } from 'formik';
import { type ReactElement, useState } from 'react';
import * as Yup from 'yup';
import { useCreateFiling } from '../../hooks/filings/useFilings';
import { hasProblemCode } from '../../services/apiError';
import { useConnectivityStore } from '../../stores/connectivityStore';
import { FILING_DRAFT_ID, useFilingDraftStore } from '../../stores/filingDraftStore';
import type { Filing, NewFiling } from '../../types/api';
import { isPhoneNumber } from '../../utils/phone';
import { buildTextSchema } from '../../utils/textSchema';
import { Banner } from '../display/Banner';
import { DiscardGuard } from '../forms/DiscardGuard';
import { Form } from '../forms/Form';
import { FormBody } from '../forms/FormBody';
import { SubmitButton } from '../forms/SubmitButton';
import { BottomBar } from '../layout/BottomBar';
import { CardListSkeleton } from '../states/Skeleton';
import { FilingFields } from './FilingFields';

const schema = Yup.object({
  company: buildTextSchema(200).required("Enter the company's name"),
  contact: buildTextSchema(100).required("Enter your contact's name"),
  phone: buildTextSchema(40).test(
    'is-phone-number',
    'Enter a phone number of 7 to 15 digits',
    (phone = '') => isPhoneNumber(phone),
  ),
  region: buildTextSchema(100),
  note: buildTextSchema(2000),
});

function buildEmptyFiling(): NewFiling {
  return { id: randomUUID(), company: '', contact: '', phone: '', region: '', note: '' };
}

type Props = { onFiled: (filing: Filing) => void };

export function FilingForm({ onFiled }: Props): ReactElement {
  const createFiling = useCreateFiling();
  const { drafts, isLoaded, hasWriteError, saveDraft, deleteDraft } = useFilingDraftStore();
  const isOffline = useConnectivityStore((state) => state.isOffline);
  const [emptyFiling] = useState(buildEmptyFiling);

  async function handleSubmit(
    values: NewFiling,
    { setFieldValue, setFieldError }: FormikHelpers<NewFiling>,
  ): Promise<void> {
    try {
      const filing = await createFiling.mutateAsync(values);
      await deleteDraft(FILING_DRAFT_ID);
      onFiled(filing);
    } catch (error) {
      if (!hasProblemCode(error, 'id_conflict')) throw error;
      // An attempt whose response was lost was stored, and the values were edited since.
      await setFieldValue('id', randomUUID(), false);
      setFieldError(
        'company',
        'Your earlier attempt was filed before these changes. Submit again only if this is another company.',
      );
    }
  }

  if (!isLoaded) return <CardListSkeleton cardCount={2} />;
  return (
    <Form
      initialValues={drafts[0]?.content ?? emptyFiling}
      schema={schema}
      onChange={(values) => void saveDraft(FILING_DRAFT_ID, values)}
      onSubmit={handleSubmit}
    >
      <FormBody>
        {isOffline && (
          <Banner
            icon="cloud-offline"
            tone="neutral"
            title="Submitting needs a connection"
            message="What you type stays on this phone until then."
          />
        )}
        <FilingFields />
      </FormBody>
      <BottomBar>
        <SubmitButton label="Submit filing" icon="paper-plane" />
      </BottomBar>
      {hasWriteError && <DiscardGuard />}
    </Form>
  );
}
