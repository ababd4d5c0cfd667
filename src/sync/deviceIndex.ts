import type { DeviceIndex, DeviceSummary } from '../types/api';
import { foldText } from '../utils/text';

/** What a scanner yields: a QR payload, or a serial number that the user typed. */
export type DeviceCode = { qrCode: string } | { serialNo: string };

const MAX_SEARCH_RESULT_COUNT = 100;
const FIELD_SEPARATOR = '\u001F';
// The server stores no text with a NUL character.
const DEVICE_SEPARATOR = '\0';

// Folding 20,000 names costs more than a search, so it is done once per downloaded index.
const searchTextsByIndex = new WeakMap<DeviceIndex, string[]>();

/** Returns the folded serial number and company name of each device, joined by FIELD_SEPARATOR. */
function buildSearchTexts({ devices }: DeviceIndex): string[] {
  const texts = devices.map(
    (device) => device.serialNo + FIELD_SEPARATOR + (device.companyName ?? ''),
  );
  // Folded as one string, because Hermes calls into the platform for each normalization.
  return foldText(texts.join(DEVICE_SEPARATOR)).split(DEVICE_SEPARATOR);
}

function getSearchTexts(index: DeviceIndex): string[] {
  const searchTexts = searchTextsByIndex.get(index) ?? buildSearchTexts(index);
  searchTextsByIndex.set(index, searchTexts);
  return searchTexts;
}

export function findIndexedDevice(index: DeviceIndex, code: DeviceCode): DeviceSummary | undefined {
  if ('qrCode' in code) return index.devices.find((device) => device.qrCode === code.qrCode);

  const prefix = foldText(code.serialNo) + FIELD_SEPARATOR;
  return index.devices[getSearchTexts(index).findIndex((text) => text.startsWith(prefix))];
}

function isDueBy({ nextMaintenanceAt }: DeviceSummary, date: string): boolean {
  return nextMaintenanceAt !== null && nextMaintenanceAt <= date;
}

/** @param maxDueDate Limits the results to devices whose maintenance is due by this date. */
export function searchDeviceIndex(
  index: DeviceIndex,
  searchText: string,
  maxDueDate?: string,
): DeviceSummary[] {
  const foldedSearchText = foldText(searchText);
  const searchTexts = getSearchTexts(index);
  return index.devices
    .filter((_device, position) => searchTexts[position]?.includes(foldedSearchText))
    .filter((device) => maxDueDate === undefined || isDueBy(device, maxDueDate))
    .slice(0, MAX_SEARCH_RESULT_COUNT);
}
