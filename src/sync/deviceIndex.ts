import type { DeviceIndex, DeviceSummary } from '../types/api';
import { foldText } from '../utils/text';

/** What a scanner yields: a QR payload, or a serial number that the user typed. */
export type DeviceCode = { qrCode: string } | { serialNo: string };

const MAX_SEARCH_RESULT_COUNT = 100;

// Folding 20,000 names costs more than a search, so it is done once per downloaded index.
const searchTextsByIndex = new WeakMap<DeviceIndex, string[]>();

/** Returns "<serial number>\n<company name>" in folded form for each device of `index`. */
function getSearchTexts(index: DeviceIndex): string[] {
  const searchTexts =
    searchTextsByIndex.get(index) ??
    index.devices.map(
      (device) => `${foldText(device.serialNo)}\n${foldText(device.companyName ?? '')}`,
    );
  searchTextsByIndex.set(index, searchTexts);
  return searchTexts;
}

export function findIndexedDevice(index: DeviceIndex, code: DeviceCode): DeviceSummary | undefined {
  if ('qrCode' in code) return index.devices.find((device) => device.qrCode === code.qrCode);

  const prefix = `${foldText(code.serialNo)}\n`;
  return index.devices[getSearchTexts(index).findIndex((text) => text.startsWith(prefix))];
}

export function searchDeviceIndex(index: DeviceIndex, searchText: string): DeviceSummary[] {
  const foldedSearchText = foldText(searchText);
  const searchTexts = getSearchTexts(index);
  return index.devices
    .filter((_device, position) => searchTexts[position]?.includes(foldedSearchText))
    .slice(0, MAX_SEARCH_RESULT_COUNT);
}
