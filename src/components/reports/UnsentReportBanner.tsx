import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useQueueEntries } from '../../hooks/queue/useQueue';
import { Banner } from '../display/Banner';

type Props = { deviceId: string };

/** Explains why a device's maintenance dates do not reflect a report that is still in the queue. */
export function UnsentReportBanner({ deviceId }: Props): ReactElement | null {
  const navigation = useNavigation();
  const entry = useQueueEntries('submitReport').find(
    ({ payload }) => payload.device.id === deviceId,
  );
  if (!entry) return null;

  const isRejected = entry.rejection !== null;
  return (
    <Banner
      icon={isRejected ? 'alert-circle' : 'cloud-upload'}
      tone={isRejected ? 'error' : 'info'}
      title={isRejected ? 'Report not accepted' : 'Report waiting to send'}
      message={isRejected ? 'Correct it to update the due date.' : 'It will update the due date.'}
      onPress={() => navigation.navigate('ReportDetail', { reportId: entry.id })}
    />
  );
}
