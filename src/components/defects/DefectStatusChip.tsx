import type { ReactElement } from 'react';
import type { DefectItem } from '../../hooks/defects/useDefects';
import { StatusChip } from '../display/StatusChip';
import { QueueStatusChip } from '../queue/QueueStatusChip';

type Props = { defect: DefectItem };

export function DefectStatusChip({ defect }: Props): ReactElement {
  if (defect.queueEntry) return <QueueStatusChip entry={defect.queueEntry} />;
  if (defect.status === 'draft') return <StatusChip label="Draft" icon="create" tone="neutral" />;
  return <StatusChip label="Uploaded" icon="checkmark-circle" tone="success" />;
}
