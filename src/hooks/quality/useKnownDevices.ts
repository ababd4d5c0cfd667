import { useQuery } from '@tanstack/react-query';
import { type DeviceCode, findIndexedDevice } from '../../sync/deviceIndex';
import type { QualityDevice } from '../../sync/operations/qualityOperations';
import { deviceIndexQuery, modelsQuery } from '../../sync/reference/deviceReference';
import { foldText } from '../../utils/text';
import { useQueueEntries } from '../queue/useQueue';

export type KnownDevices = {
  models: string[];
  /** Returns the stored spelling of a model that was typed in any letter case. */
  findModel: (text: string) => string | undefined;
  findDevice: (code: DeviceCode) => QualityDevice | undefined;
  findDeviceOfModel: (model: string) => QualityDevice | undefined;
};

function matchesCode(device: QualityDevice, code: DeviceCode): boolean {
  if ('qrCode' in code) return device.qrCode === code.qrCode;
  return foldText(device.serialNo) === foldText(code.serialNo);
}

/** What this phone knows without the server: the device index, the models and unsent registrations. */
export function useKnownDevices(): KnownDevices {
  const index = useQuery(deviceIndexQuery).data;
  const models = useQuery(modelsQuery).data?.map(({ model }) => model) ?? [];
  const unsentDevices = useQueueEntries('createQualityFile')
    .filter(({ rejection }) => rejection === null)
    .map(({ payload }) => payload);

  return {
    models,
    findModel: (text) => models.find((model) => foldText(model) === foldText(text)),
    findDevice: (code) =>
      unsentDevices.find((device) => matchesCode(device, code)) ??
      (index && findIndexedDevice(index, code)),
    findDeviceOfModel: (model) => index?.devices.find((device) => device.model === model),
  };
}
