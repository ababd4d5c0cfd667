import type { ReactElement } from 'react';
import type { QueueEntry } from '../../sync/queue/types';
import { Card } from '../display/Card';
import { CardHeader } from '../display/CardHeader';
import { QueueStatusChip } from '../queue/QueueStatusChip';
import { RejectionActions } from '../queue/RejectionActions';

const PENDING_MESSAGE = 'Saved on this phone. It is sent as soon as the server can be reached.';

type Props = { entry: QueueEntry<'acknowledgeAlert'> };

export function UnsentAcknowledgementCard({ entry }: Props): ReactElement {
  return (
    <Card>
      <CardHeader
        title="Your acknowledgement"
        subtitle={entry.rejection ? entry.payload.note : PENDING_MESSAGE}
        accessory={<QueueStatusChip entry={entry} />}
      />
      <RejectionActions entry={entry} />
    </Card>
  );
}
