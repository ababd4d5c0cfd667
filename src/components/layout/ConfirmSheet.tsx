import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { colors } from '../../theme';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { AppText } from '../display/AppText';
import { ErrorBanner } from '../states/ErrorBanner';
import { BottomSheet } from './BottomSheet';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the error if it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
};

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const confirmation = useMutation({
    mutationFn: () => Promise.resolve(onConfirm()),
    onSuccess: () => onClose(),
  });

  // KeyboardAvoidingView ignores a keyboard that was already open, which would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <BottomSheet title={title} onClose={onClose}>
      <AppText variant="bodyLarge" color={colors.textSecondary}>
        {message}
      </AppText>
      <ErrorBanner error={confirmation.error} />
      <ButtonRow>
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isBusy={confirmation.isPending}
          onPress={confirmation.mutate}
        />
      </ButtonRow>
    </BottomSheet>
  );
}
