import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { InformationCard } from '../../components/deviceDetail/InformationCard';
import { MaintenanceCard } from '../../components/deviceDetail/MaintenanceCard';
import { BottomBar } from '../../components/layout/BottomBar';
import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ResourceContent } from '../../components/states/ResourceContent';
import { useDeviceSummary } from '../../hooks/devices/useDeviceIndex';
import { useDevice } from '../../hooks/devices/useDevices';
import { useDeviceModel } from '../../hooks/telemetry/useTelemetry';
import type { ScreenProps } from '../../navigation/types';
import { joinDetails } from '../../utils/text';

export function DeviceInformationScreen({
  navigation,
  route,
}: ScreenProps<'DeviceInformation'>): ReactElement {
  const { deviceId } = route.params;
  const resource = useDeviceSummary(deviceId);
  const device = useDevice(deviceId).data;
  const { serialNo = 'Device lookup', companyName, model = '', isNewSeries } = resource.data ?? {};
  const deviceModel = useDeviceModel(model);

  return (
    <Screen statusBarStyle="light">
      <GradientHeader
        title={serialNo}
        subtitle={joinDetails(companyName, model, isNewSeries && 'New series')}
        staleSince={resource.staleSince}
      />
      <ResourceContent resource={resource}>
        {(summary) => (
          <>
            <ScrollBody onRefresh={resource.refetch}>
              <InformationCard summary={summary} device={device} model={deviceModel} />
              <MaintenanceCard summary={summary} device={device} />
            </ScrollBody>
            <BottomBar>
              <ButtonRow>
                <Button
                  label="Manuals"
                  icon="book"
                  variant="secondary"
                  onPress={() => navigation.navigate('ManualList', { model })}
                />
                <Button
                  label="Monitor"
                  icon="pulse"
                  onPress={() => navigation.navigate('DeviceDetail', { deviceId })}
                />
              </ButtonRow>
            </BottomBar>
          </>
        )}
      </ResourceContent>
    </Screen>
  );
}
