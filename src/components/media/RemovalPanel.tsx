import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import type { MediaKind } from '../../types/api';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { CardHeader } from '../display/CardHeader';
import { SheetPanel } from '../layout/SheetPanel';
import { ErrorBanner } from '../states/ErrorBanner';

type Props = { kind: MediaKind; onConfirm: () => Promise<void>; onCancel: () => void };

/**
 * Confirms a removal inside the gallery. It is not a ConfirmSheet because iOS leaves the outer of
 * two nested modals on screen when both close together.
 */
export function RemovalPanel({ kind, onConfirm, onCancel }: Props): ReactElement {
  const removal = useMutation({ mutationFn: onConfirm });
  return (
    <View
      aria-modal
      role="alertdialog"
      aria-label={`Remove this ${kind}?`}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    >
      <SheetPanel>
        <CardHeader
          icon="trash"
          tone="error"
          title={`Remove this ${kind}?`}
          titleVariant="section"
          subtitle="You can't undo this."
        />
        <ErrorBanner error={removal.error} />
        <ButtonRow>
          <Button label="Keep" variant="secondary" onPress={onCancel} />
          <Button
            label="Remove"
            variant="destructive"
            isBusy={removal.isPending}
            onPress={removal.mutate}
          />
        </ButtonRow>
      </SheetPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'flex-end', backgroundColor: colors.backdrop },
});
