import type { ReactElement } from 'react';
import type { QueueEntry } from '../../sync/queue/types';
import { colors } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { CardHeader } from '../display/CardHeader';
import { QueueStatusChip } from '../queue/QueueStatusChip';
import { RejectionActions } from '../queue/RejectionActions';

type Props = { entry: QueueEntry<'submitReport'>; onPress: () => void };

export function QueuedReportCard({ entry, onPress }: Props): ReactElement {
  const { device, submission } = entry.payload;
  return (
    <Card>
      <Touchable onPress={onPress}>
        <CardHeader
          icon="document-text"
          tone={entry.rejection ? 'error' : 'warning'}
          title={device.serialNo}
          subtitle={joinDetails(device.companyName, device.model)}
          accessory={<QueueStatusChip entry={entry} />}
        />
      </Touchable>
      <AppText variant="caption" color={colors.textSecondary}>
        {joinDetails('Saved on this phone', formatDateTime(submission.submittedAt))}
      </AppText>
      <RejectionActions entry={entry} />
    </Card>
  );
}
