import { useFormikContext } from 'formik';
import { type ReactElement, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { isRejection } from '../../services/apiError';
import type { IconName } from '../../types/presentation';
import { Button } from '../controls/Button';
import { ErrorBanner } from '../states/ErrorBanner';
import { showRetryToast } from '../states/toast';

type Props = { label: string; icon?: IconName };

/** Submits the enclosing Form. After a failed save it shows the cause and the retry toast. */
export function SubmitButton({ label, icon }: Props): ReactElement {
  const formik = useFormikContext();
  const { submitForm, isSubmitting } = formik;
  const submitError: unknown = formik.status;

  useEffect(() => {
    if (!submitError || isRejection(submitError)) return;
    // At the bottom, the toast would cover this button.
    return showRetryToast(submitError, () => void submitForm(), 'top');
  }, [submitError, submitForm]);

  function handlePress(): void {
    Keyboard.dismiss();
    void submitForm();
  }

  return (
    <>
      <ErrorBanner error={submitError} />
      <Button label={label} icon={icon} isBusy={isSubmitting} onPress={handlePress} />
    </>
  );
}
