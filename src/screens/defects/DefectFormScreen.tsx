import { type ReactElement, useState } from 'react';
import { Button } from '../../components/controls/Button';
import { DefectEditor } from '../../components/defects/DefectEditor';
import { DevicePicker } from '../../components/devices/DevicePicker';
import { HeaderBar } from '../../components/layout/HeaderBar';
import { Screen } from '../../components/layout/Screen';
import { MessageState } from '../../components/states/MessageState';
import { ResourceContent } from '../../components/states/ResourceContent';
import { CardListSkeleton } from '../../components/states/Skeleton';
import { useInitialDefectDraft } from '../../hooks/defects/useInitialDefectDraft';
import { useDeviceSummary } from '../../hooks/devices/useDeviceIndex';
import type { ScreenProps } from '../../navigation/types';
import type { DeviceSummary } from '../../types/api';

export function DefectFormScreen({ navigation, route }: ScreenProps<'DefectForm'>): ReactElement {
  const { deviceId, defectId } = route.params ?? {};
  const linkedDevice = useDeviceSummary(deviceId);
  const [pickedDevice, setPickedDevice] = useState<DeviceSummary>();
  const initialDraft = useInitialDefectDraft(defectId, pickedDevice ?? linkedDevice.data);

  if (initialDraft) return <DefectEditor initialDraft={initialDraft} />;
  if (!deviceId && !defectId && !pickedDevice) {
    return <DevicePicker purpose="New defect" onSelect={setPickedDevice} />;
  }

  return (
    <Screen>
      <HeaderBar title="Defect" />
      {initialDraft === null ? (
        <MessageState
          icon="lock-closed-outline"
          tone="neutral"
          title="This defect can't be edited"
          message="It is being sent, has been sent, or was discarded."
          actions={<Button label="Show defects" onPress={() => navigation.popTo('DefectList')} />}
        />
      ) : (
        <ResourceContent resource={linkedDevice}>{() => <CardListSkeleton />}</ResourceContent>
      )}
    </Screen>
  );
}
