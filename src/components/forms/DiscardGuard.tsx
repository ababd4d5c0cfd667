import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { type ReactElement, useState } from 'react';
import { ConfirmSheet } from '../layout/ConfirmSheet';

/** Asks before the back button or gesture discards the input of a Form that keeps no draft. */
export function DiscardGuard(): ReactElement | null {
  const navigation = useNavigation();
  const { dirty, isSubmitting } = useFormikContext();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // Navigation from onSubmit runs while isSubmitting is true, so it is not blocked.
  usePreventRemove(dirty && !isSubmitting, ({ data }) => setBlockedAction(data.action));

  if (blockedAction === null) return null;
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you entered here hasn't been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
