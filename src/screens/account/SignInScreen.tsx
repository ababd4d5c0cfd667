import { LinearGradient } from 'expo-linear-gradient';
import type { FormikHelpers } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import * as Yup from 'yup';
import { BrandIntro } from '../../components/account/BrandIntro';
import { CredentialFields } from '../../components/account/CredentialFields';
import { AppText } from '../../components/display/AppText';
import { Banner } from '../../components/display/Banner';
import { Form } from '../../components/forms/Form';
import { FormBody } from '../../components/forms/FormBody';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { useSignIn } from '../../hooks/account/useAccountActions';
import { hasStatus } from '../../services/apiError';
import { useSessionStore } from '../../stores/sessionStore';
import { brandGradient, colors, radii, spacing } from '../../theme';
import type { Credentials } from '../../types/api';

const schema = Yup.object({
  identifier: Yup.string().trim().required('Enter your phone number or e-mail'),
  password: Yup.string().required('Enter your password'),
});

export function SignInScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const signIn = useSignIn();
  const hasSessionExpired = useSessionStore((state) => state.hasExpired);

  async function handleSubmit(
    credentials: Credentials,
    { setFieldError }: FormikHelpers<Credentials>,
  ): Promise<void> {
    try {
      await signIn.mutateAsync(credentials);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      setFieldError('password', "Those details don't match an account.");
    }
  }

  return (
    <Screen statusBarStyle="light" backgroundColor={colors.surface}>
      <LinearGradient {...brandGradient} style={[styles.background, { paddingTop: insets.top }]}>
        <Form
          initialValues={{ identifier: '', password: '' }}
          schema={schema}
          onSubmit={handleSubmit}
        >
          <FormBody contentStyle={styles.content}>
            <BrandIntro />
            <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.xxl }]}>
              <AppText role="heading" variant="section">
                Sign in
              </AppText>
              {hasSessionExpired && (
                <Banner
                  icon="time"
                  tone="warning"
                  title="Your session has ended"
                  message="Sign in again. Your drafts and unsent work are kept."
                />
              )}
              <CredentialFields />
              <SubmitButton label="Sign in" />
              <AppText color={colors.textSecondary} align="center">
                Forgot your password? Ask your administrator.
              </AppText>
            </View>
          </FormBody>
        </Form>
      </LinearGradient>
    </Screen>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
  content: { gap: 0, padding: 0 },
  panel: {
    gap: spacing.lg,
    padding: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});
