import type { ReactElement } from 'react';
import { useQueueState } from '../../hooks/queue/useQueue';
import type { QueueEntry } from '../../sync/queue/types';
import { StatusChip } from '../display/StatusChip';

type Props = { entry: QueueEntry };

export function QueueStatusChip({ entry }: Props): ReactElement {
  const isSending = useQueueState((state) => state.sendingEntryId === entry.id);
  if (entry.rejection) return <StatusChip label="Failed" icon="alert-circle" tone="error" />;
  if (isSending) return <StatusChip label="Sending" icon="cloud-upload" tone="info" />;
  return <StatusChip label="Pending" icon="cloud-upload" tone="warning" />;
}
