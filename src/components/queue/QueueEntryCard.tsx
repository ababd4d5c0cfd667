import type { ReactElement } from 'react';
import { useQueueState } from '../../hooks/queue/useQueue';
import { describeOperation } from '../../sync/operations/registry';
import { isEntryBlocked } from '../../sync/queue/ordering';
import type { QueueEntry } from '../../sync/queue/types';
import { colors } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { CardHeader } from '../display/CardHeader';
import { QueueStatusChip } from './QueueStatusChip';
import { RejectionActions } from './RejectionActions';
import { UploadProgress } from './UploadProgress';

type Props = { entry: QueueEntry };

export function QueueEntryCard({ entry }: Props): ReactElement {
  const { label, details, icon, tone } = describeOperation(entry);
  const isBlocked = useQueueState((state) => isEntryBlocked(entry, state.entries));
  return (
    <Card>
      <CardHeader
        icon={icon}
        tone={tone}
        title={label}
        subtitle={details}
        accessory={<QueueStatusChip entry={entry} />}
      />
      <AppText variant="caption" color={colors.textSecondary}>
        {joinDetails(formatDateTime(entry.createdAt), isBlocked && 'Waits for a failed item above')}
      </AppText>
      <UploadProgress entry={entry} />
      <RejectionActions entry={entry} />
    </Card>
  );
}
