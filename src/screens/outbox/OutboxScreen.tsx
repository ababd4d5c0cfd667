import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/display/Banner';
import { BottomBar } from '../../components/layout/BottomBar';
import { LargeTitleHeader } from '../../components/layout/LargeTitleHeader';
import { Screen } from '../../components/layout/Screen';
import { QueueEntryCard } from '../../components/queue/QueueEntryCard';
import { ResourceList } from '../../components/states/ResourceList';
import { useOfflineQueue } from '../../context/AccountContext';
import { useQueueState } from '../../hooks/queue/useQueue';
import { useConnectivityStore } from '../../stores/connectivityStore';

export function OutboxScreen(): ReactElement {
  const queue = useOfflineQueue();
  const { entries, isLoaded, hasReadError, sendingEntryId } = useQueueState((state) => state);
  const isOffline = useConnectivityStore((state) => state.isOffline);
  const hasWaitingEntries = entries.some((entry) => entry.rejection === null);
  const handleFlush = (): void => void queue.flush();

  return (
    <Screen>
      <LargeTitleHeader title="Outbox" subtitle="Work saved on this phone until the server has it">
        {hasReadError && (
          <Banner
            icon="alert-circle"
            tone="error"
            title="Some items couldn't be read"
            message="They are still on this phone. Tap to try again."
            onPress={handleFlush}
          />
        )}
        {isOffline && hasWaitingEntries && (
          <Banner
            icon="cloud-offline"
            tone="inverse"
            title="You're offline. Sending resumes by itself."
          />
        )}
      </LargeTitleHeader>
      <ResourceList
        resource={{
          data: isLoaded ? entries : undefined,
          error: null,
          staleSince: null,
          refetch: queue.flush,
        }}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <QueueEntryCard entry={entry} />}
        emptyState={{
          icon: 'cloud-done-outline',
          tone: 'success',
          title: 'Nothing is waiting',
          message:
            'Work that you save without signal waits here and is sent when you are back online.',
        }}
      />
      {hasWaitingEntries && (
        <BottomBar>
          <Button
            label="Send now"
            icon="cloud-upload"
            isBusy={sendingEntryId !== null}
            onPress={handleFlush}
          />
        </BottomBar>
      )}
    </Screen>
  );
}
