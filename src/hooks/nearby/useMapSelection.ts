import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { NearbyItem } from './useNearbyDevices';

type Selection = { filterKey: string; siteDeviceIds: string[]; deviceId: string | null };

export type MapSelection = {
  /** The devices of the selected cluster; empty if none is selected. */
  siteDevices: NearbyItem[];
  device: NearbyItem | undefined;
  selectPin: (deviceIds: string[]) => void;
  selectDevice: (deviceId: string) => void;
  /** Steps back from a device to its cluster, and from there to the whole list. */
  closePanel: () => void;
};

/** The selection ends when `filterKey` changes. The back button closes it before the screen. */
export function useMapSelection(
  devices: NearbyItem[] | undefined,
  filterKey: string,
): MapSelection {
  const emptySelection: Selection = { filterKey, siteDeviceIds: [], deviceId: null };
  const [selection, setSelection] = useState(emptySelection);
  if (selection.filterKey !== filterKey) setSelection(emptySelection);

  const siteDevices = devices?.filter(({ id }) => selection.siteDeviceIds.includes(id)) ?? [];
  const device = devices?.find(({ id }) => id === selection.deviceId);

  function updateSelection(changes: Partial<Selection>): void {
    Keyboard.dismiss();
    setSelection({ ...selection, ...changes });
  }

  function selectPin(deviceIds: string[]): void {
    if (deviceIds.length > 1) updateSelection({ siteDeviceIds: deviceIds, deviceId: null });
    else updateSelection({ siteDeviceIds: [], deviceId: deviceIds[0] });
  }

  const closePanel = (): void => updateSelection(device ? { deviceId: null } : emptySelection);
  usePreventRemove(useIsFocused() && (device !== undefined || siteDevices.length > 0), closePanel);

  return {
    siteDevices,
    device,
    selectPin,
    selectDevice: (deviceId) => updateSelection({ deviceId }),
    closePanel,
  };
}
