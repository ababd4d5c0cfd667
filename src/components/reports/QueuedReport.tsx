import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOfflineQueue } from '../../context/AccountContext';
import { useQueueState } from '../../hooks/queue/useQueue';
import { useConnectivityStore } from '../../stores/connectivityStore';
import type { QueueEntry } from '../../sync/queue/types';
import { joinDetails } from '../../utils/text';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { BottomBar } from '../layout/BottomBar';
import { HeaderBar } from '../layout/HeaderBar';
import { Screen } from '../layout/Screen';
import { QueueStatusChip } from '../queue/QueueStatusChip';
import { RejectionActions } from '../queue/RejectionActions';
import { MessageState, type MessageStateProps } from '../states/MessageState';

const PENDING_STATE: MessageStateProps = {
  icon: 'cloud-upload-outline',
  title: 'Report saved on this phone',
  message:
    "It is sent as soon as the server can be reached, and its PDF then opens here. You don't need to wait.",
};

const SENDING_STATE: MessageStateProps = {
  icon: 'document-text-outline',
  title: 'Creating the PDF',
  message: 'Your report is saved. Its PDF opens here in a moment.',
};

const REJECTED_STATE: MessageStateProps = {
  icon: 'alert-circle-outline',
  tone: 'error',
  title: "The report wasn't accepted",
  message: 'All your answers are still on this phone.',
};

type Props = { entry: QueueEntry<'submitReport'> };

/** The screen of a report that the server does not have yet. */
export function QueuedReport({ entry }: Props): ReactElement {
  const navigation = useNavigation();
  const queue = useOfflineQueue();
  const isSending = useQueueState((state) => state.sendingEntryId === entry.id);
  const isOffline = useConnectivityStore((state) => state.isOffline);
  const unsentState = isSending && !isOffline ? SENDING_STATE : PENDING_STATE;

  return (
    <Screen>
      <HeaderBar
        title={joinDetails(entry.payload.device.serialNo, 'Report')}
        actions={<QueueStatusChip entry={entry} />}
      />
      <MessageState {...(entry.rejection ? REJECTED_STATE : unsentState)} />
      <BottomBar>
        <RejectionActions entry={entry} />
        {!entry.rejection && (
          <ButtonRow>
            <Button
              label="Send now"
              variant="secondary"
              isBusy={isSending}
              onPress={() => void queue.flush()}
            />
            <Button label="Done" onPress={() => navigation.goBack()} />
          </ButtonRow>
        )}
      </BottomBar>
    </Screen>
  );
}
