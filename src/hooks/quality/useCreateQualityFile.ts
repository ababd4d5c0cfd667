import { randomUUID } from 'expo-crypto';
import { useOfflineQueue } from '../../context/AccountContext';
import type { QualityDevice } from '../../sync/operations/qualityOperations';

/** Queues a device's file. An unsent creation for the same QR code is corrected, not repeated. */
export function useCreateQualityFile({
  isRegistration,
}: {
  isRegistration: boolean;
}): (device: QualityDevice) => Promise<void> {
  const queue = useOfflineQueue();

  return async ({ qrCode, serialNo, model, isNewSeries }) => {
    const { entries } = queue.store.getState();
    const creation = entries.find(
      (entry) => entry.type === 'createQualityFile' && entry.payload.qrCode === qrCode,
    );
    if (creation && !creation.rejection) return;

    const id = creation?.id ?? randomUUID();
    const payload = { id, qrCode, serialNo, model, isNewSeries, isRegistration };
    await queue.enqueue({ id, type: 'createQualityFile', payload });
  };
}
