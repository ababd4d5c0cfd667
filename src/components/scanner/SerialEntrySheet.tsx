import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import * as Yup from 'yup';
import { Form } from '../forms/Form';
import { FormTextField } from '../forms/FormTextField';
import { SubmitButton } from '../forms/SubmitButton';
import { BottomSheet } from '../layout/BottomSheet';

export const MAX_SERIAL_NO_LENGTH = 64;

const schema = Yup.object({ serialNo: Yup.string().trim().required('Enter the serial number') });

type Props = { onSubmit: (serialNo: string) => void; onClose: () => void };

function SerialNoField(): ReactElement {
  const { submitForm } = useFormikContext();
  return (
    <FormTextField
      name="serialNo"
      label="Serial number"
      hint="It is printed on the nameplate and under the QR code."
      autoFocus
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={MAX_SERIAL_NO_LENGTH}
      returnKeyType="search"
      onSubmitEditing={() => void submitForm()}
    />
  );
}

export function SerialEntrySheet({ onSubmit, onClose }: Props): ReactElement {
  return (
    <BottomSheet title="Find a compressor" onClose={onClose}>
      <Form
        initialValues={{ serialNo: '' }}
        schema={schema}
        onSubmit={({ serialNo }) => onSubmit(serialNo.trim())}
      >
        <SerialNoField />
        <SubmitButton label="Look up" />
      </Form>
    </BottomSheet>
  );
}
