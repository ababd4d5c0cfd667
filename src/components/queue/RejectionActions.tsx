import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useOfflineQueue } from '../../context/AccountContext';
import type { RootNavigation } from '../../navigation/types';
import { describeEntryFailure, openOperationEditor } from '../../sync/operations/registry';
import type { QueueEntry } from '../../sync/queue/types';
import { describeError } from '../../utils/errorMessages';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { FieldMessage } from '../forms/FieldMessage';
import { ConfirmSheet } from '../layout/ConfirmSheet';
import { showToast } from '../states/toast';

type Props = { entry: QueueEntry; onDiscard?: () => void };

/** Why the server refused `entry`, with Edit, Retry and Discard. Renders nothing otherwise. */
export function RejectionActions({ entry, onDiscard }: Props): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const queue = useOfflineQueue();
  // An id instead of a flag, because a recycled list row can receive another entry.
  const [discardedEntryId, setDiscardedEntryId] = useState<string | null>(null);
  const failureMessage = describeEntryFailure(entry);
  if (failureMessage === null) return null;

  function handleRetry(): void {
    queue.retryEntry(entry.id).catch((error) => showToast(describeError(error)));
  }

  return (
    <>
      <FieldMessage tone="error" message={failureMessage} />
      <ButtonRow>
        <Button
          label="Edit"
          variant="secondary"
          isCompact
          onPress={() => openOperationEditor(navigation, entry)}
        />
        <Button label="Retry" variant="secondary" isCompact onPress={handleRetry} />
        <Button
          label="Discard"
          variant="destructive"
          isCompact
          onPress={() => setDiscardedEntryId(entry.id)}
        />
      </ButtonRow>
      {discardedEntryId !== null && (
        <ConfirmSheet
          title="Discard this item?"
          message="The server doesn't have it, so it will be deleted for good."
          confirmLabel="Discard item"
          isDestructive
          onConfirm={() => queue.discardEntry(discardedEntryId).then(onDiscard)}
          onClose={() => setDiscardedEntryId(null)}
        />
      )}
    </>
  );
}
