import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useQueueState } from '../../hooks/queue/useQueue';
import { useConnectivityStore } from '../../stores/connectivityStore';
import { formatCount } from '../../utils/numbers';
import { Banner } from '../display/Banner';

/** Says that the phone is offline or that work is unsent, and opens the outbox. */
export function QueueBanner(): ReactElement | null {
  const navigation = useNavigation();
  const isOffline = useConnectivityStore((state) => state.isOffline);
  const entries = useQueueState((state) => state.entries);
  const hasReadError = useQueueState((state) => state.hasReadError);
  const failedCount = entries.filter((entry) => entry.rejection).length;
  const waitingText = `${formatCount(entries.length, 'item is', 'items are')} waiting to send.`;
  const handlePress = (): void => navigation.navigate('Outbox');

  if (failedCount > 0 || hasReadError) {
    const title = hasReadError
      ? "Some unsent work couldn't be read."
      : `${formatCount(failedCount, 'item')} couldn't be sent.`;
    return <Banner icon="alert-circle" tone="error" title={title} onPress={handlePress} />;
  }
  if (isOffline) {
    const title = `Offline. ${entries.length > 0 ? waitingText : 'Nothing is waiting to send.'}`;
    return <Banner icon="cloud-offline" tone="inverse" title={title} onPress={handlePress} />;
  }
  if (entries.length === 0) return null;
  return <Banner icon="cloud-upload" tone="warning" title={waitingText} onPress={handlePress} />;
}
