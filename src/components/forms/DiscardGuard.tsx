import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { type ReactElement, useState } from 'react';
import { ConfirmSheet } from '../layout/ConfirmSheet';

/** Asks before the back button or gesture discards the input of a Form that keeps no draft. */
export function DiscardGuard(): ReactElement | null {
  const navigation = useNavigation();
  const route = useRoute();
  const { dirty, isSubmitting } = useFormikContext();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // Navigation from onSubmit runs while isSubmitting is true, so it is not blocked.
  usePreventRemove(dirty && !isSubmitting, ({ data }) => {
    // A screen above this one can also remove it, and a sheet opens only on the focused screen.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(route.name, route.params));
    setBlockedAction(data.action);
  });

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
