import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { FormPasswordField } from '../forms/FormPasswordField';
import { FormTextField } from '../forms/FormTextField';

const MAX_IDENTIFIER_LENGTH = 254;

export function CredentialFields(): ReactElement {
  const { submitForm } = useFormikContext();
  return (
    <>
      <FormTextField
        name="identifier"
        label="Phone number or e-mail"
        icon="person-outline"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        maxLength={MAX_IDENTIFIER_LENGTH}
      />
      <FormPasswordField
        name="password"
        label="Password"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
    </>
  );
}
