import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useDeviceLookup } from '../../hooks/devices/useDeviceLookup';
import { useCreateQualityFile } from '../../hooks/quality/useCreateQualityFile';
import { useKnownDevices } from '../../hooks/quality/useKnownDevices';
import { useResource } from '../../hooks/useResource';
import { qualityChecklistQuery } from '../../sync/reference/qualityReference';
import { Button } from '../controls/Button';
import { LoadErrorState } from '../states/LoadErrorState';
import { MessageState } from '../states/MessageState';
import { CardListSkeleton } from '../states/Skeleton';

type Props = { qrCode: string };

/** Creates the file of a known device as soon as it is mounted, and offers to register any other. */
export function FileCreation({ qrCode }: Props): ReactElement {
  const navigation = useNavigation();
  const checklist = useResource(qualityChecklistQuery);
  const lookup = useDeviceLookup({ qrCode });
  // The device index answers at once, while the lookup waits for its timeout on a weak signal.
  const indexedDevice = useKnownDevices().findDevice({ qrCode });
  const device = indexedDevice ?? (lookup?.outcome === 'found' ? lookup.device : undefined);
  const { mutate: createFile, error } = useMutation({
    mutationFn: useCreateQualityFile({ isRegistration: false }),
  });

  useEffect(() => {
    if (device) createFile(device);
  }, [device, createFile]);

  if (checklist.error && !checklist.data)
    return <LoadErrorState error={checklist.error} onRetry={checklist.refetch} />;
  if (device && error) return <LoadErrorState error={error} onRetry={() => createFile(device)} />;
  if (device || !lookup) return <CardListSkeleton />;

  return (
    <MessageState
      icon="qr-code-outline"
      tone="violet"
      title={
        lookup.outcome === 'unverifiable'
          ? "Can't check this code offline"
          : 'Device not registered'
      }
      message="If this is a new machine, register it to start its quality file."
      actions={
        <Button
          label="Register machine"
          icon="add"
          onPress={() => navigation.navigate('QualityRegistration', { qrCode })}
        />
      }
    />
  );
}
