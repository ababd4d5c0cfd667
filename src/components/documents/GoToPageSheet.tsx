import type { ReactElement } from 'react';
import * as Yup from 'yup';
import { buildNumberInputSchema } from '../../utils/numbers';
import { Form } from '../forms/Form';
import { FormTextField } from '../forms/FormTextField';
import { SubmitButton } from '../forms/SubmitButton';
import { BottomSheet } from '../layout/BottomSheet';

type Props = { pageCount: number; onSubmit: (pageNumber: number) => void; onClose: () => void };

export function GoToPageSheet({ pageCount, onSubmit, onClose }: Props): ReactElement {
  const message = `Enter a page from 1 to ${pageCount}`;
  const schema = Yup.object({
    pageNumber: buildNumberInputSchema()
      .required(message)
      .integer(message)
      .min(1, message)
      .max(pageCount, message),
  });

  return (
    <BottomSheet title="Go to page" onClose={onClose}>
      <Form
        initialValues={{ pageNumber: '' }}
        schema={schema}
        onSubmit={(values) => onSubmit(schema.cast(values).pageNumber)}
      >
        <FormTextField
          name="pageNumber"
          label="Page number"
          unit={`of ${pageCount}`}
          keyboardType="number-pad"
          returnKeyType="done"
          autoFocus
        />
        <SubmitButton label="Go" />
      </Form>
    </BottomSheet>
  );
}
