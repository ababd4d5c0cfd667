import type { FormikHelpers } from 'formik';
import type { ReactElement } from 'react';
import * as Yup from 'yup';
import { Card } from '../../components/display/Card';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { Form } from '../../components/forms/Form';
import { FormBody } from '../../components/forms/FormBody';
import { FormPasswordField } from '../../components/forms/FormPasswordField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { BottomBar } from '../../components/layout/BottomBar';
import { LargeTitleHeader } from '../../components/layout/LargeTitleHeader';
import { Screen } from '../../components/layout/Screen';
import { showToast } from '../../components/states/toast';
import { useChangePassword } from '../../hooks/account/useAccountActions';
import type { ScreenProps } from '../../navigation/types';
import { hasProblemCode } from '../../services/apiError';

const MIN_PASSWORD_LENGTH = 8;
const INITIAL_VALUES = { currentPassword: '', newPassword: '', repeatedPassword: '' };

type Values = typeof INITIAL_VALUES;

const schema = Yup.object({
  currentPassword: Yup.string().required('Enter your current password'),
  newPassword: Yup.string()
    .required('Enter a new password')
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`),
  repeatedPassword: Yup.string()
    .required('Repeat the new password')
    .oneOf([Yup.ref('newPassword')], "The passwords don't match"),
});

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const changePassword = useChangePassword();

  async function handleSubmit(
    { currentPassword, newPassword }: Values,
    { setFieldError }: FormikHelpers<Values>,
  ): Promise<void> {
    try {
      await changePassword.mutateAsync({ currentPassword, newPassword });
    } catch (error) {
      if (!hasProblemCode(error, 'incorrect_password')) throw error;
      return setFieldError('currentPassword', "That isn't your current password");
    }
    showToast('Password changed');
    navigation.goBack();
  }

  return (
    <Screen>
      <LargeTitleHeader title="Change password" subtitle="Your other phones will be signed out" />
      <Form initialValues={INITIAL_VALUES} schema={schema} onSubmit={handleSubmit}>
        <FormBody>
          <Card>
            <FormPasswordField
              name="currentPassword"
              label="Current password"
              autoComplete="current-password"
            />
            <FormPasswordField
              name="newPassword"
              label="New password"
              hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
              autoComplete="new-password"
            />
            <FormPasswordField
              name="repeatedPassword"
              label="Repeat new password"
              autoComplete="new-password"
              returnKeyType="done"
            />
          </Card>
        </FormBody>
        <BottomBar>
          <SubmitButton label="Save password" />
        </BottomBar>
        <DiscardGuard />
      </Form>
    </Screen>
  );
}
