import type { ReactElement } from 'react';
import type { FileView } from '../../sync/qualityFileView';
import { QUALITY_FILE_STATUSES } from '../../utils/qualityStages';
import { StatusChip } from '../display/StatusChip';
import { QueueStatusChip } from '../queue/QueueStatusChip';

type Props = { file: FileView };

/** A file's entries are sent in order, so the oldest one shows the state of all. */
export function FileStatusChip({ file }: Props): ReactElement {
  const [oldestEntry] = file.entries;
  if (oldestEntry) return <QueueStatusChip entry={oldestEntry} />;
  return <StatusChip {...QUALITY_FILE_STATUSES[file.status]} />;
}
