import type { ReactElement } from 'react';
import type { FollowUpItem } from '../../hooks/customers/useFollowUps';
import { colors } from '../../theme';
import { formatDate } from '../../utils/dates';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Column, Row } from '../layout/Flex';
import { QueueStatusChip } from '../queue/QueueStatusChip';
import { RejectionActions } from '../queue/RejectionActions';

type Props = { followUp: FollowUpItem };

export function FollowUpRow({ followUp }: Props): ReactElement {
  const { date, nextDate, note, userName, queueEntry } = followUp;
  return (
    <Column>
      <Row isSpread isWrapping>
        <AppText variant="label">{formatDate(date)}</AppText>
        {queueEntry ? (
          <QueueStatusChip entry={queueEntry} />
        ) : (
          <AppText variant="caption" color={colors.textSecondary}>
            {userName}
          </AppText>
        )}
      </Row>
      <AppText variant="bodyLarge" selectable>
        {note}
      </AppText>
      {nextDate !== null && (
        <Row gap="xs">
          <Icon name="return-down-forward" size="small" color={colors.textSecondary} />
          <AppText color={colors.textSecondary}>Next action {formatDate(nextDate)}</AppText>
        </Row>
      )}
      {queueEntry && <RejectionActions entry={queueEntry} />}
    </Column>
  );
}
