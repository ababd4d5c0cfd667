import type { ReactElement } from 'react';
import type { DefectItem } from '../../hooks/defects/useDefects';
import { StatusChip } from '../display/StatusChip';
import { DraftChip } from '../drafts/DraftChip';
import { QueueStatusChip } from '../queue/QueueStatusChip';

type Props = { defect: DefectItem };

export function DefectStatusChip({ defect }: Props): ReactElement {
  if (defect.queueEntry) return <QueueStatusChip entry={defect.queueEntry} />;
  if (defect.status === 'draft') return <DraftChip />;
  return <StatusChip label="Uploaded" icon="checkmark-circle" tone="success" />;
}
