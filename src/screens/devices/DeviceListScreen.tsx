import { type ReactElement, useState } from 'react';
import { FilterChips } from '../../components/controls/FilterChips';
import { IconButton } from '../../components/controls/IconButton';
import { SearchField } from '../../components/controls/SearchField';
import { DeviceCard } from '../../components/devices/DeviceCard';
import { EMPTY_FILTER_STATES, NO_DEVICES_STATE } from '../../components/devices/emptyStates';
import { LargeTitleHeader } from '../../components/layout/LargeTitleHeader';
import { Screen } from '../../components/layout/Screen';
import { ResourceList } from '../../components/states/ResourceList';
import { useDeviceSearch } from '../../hooks/devices/useDeviceIndex';
import { useHomeSummary } from '../../hooks/home/useHomeSummary';
import { useSearch } from '../../hooks/useSearch';
import type { ScreenProps } from '../../navigation/types';
import { colors } from '../../theme';
import type { DeviceCounts, DeviceFilter } from '../../types/api';
import { appendCount, formatCount } from '../../utils/numbers';
import type { Option } from '../../utils/options';

function listFilterOptions(counts: DeviceCounts | undefined): Option<DeviceFilter | undefined>[] {
  return [
    { value: undefined, label: 'All' },
    { value: 'online', label: appendCount('Online', counts?.online) },
    { value: 'offline', label: appendCount('Offline', counts?.offline) },
    { value: 'service_due', label: appendCount('Service due', counts?.serviceDue) },
  ];
}

export function DeviceListScreen({ navigation, route }: ScreenProps<'DeviceList'>): ReactElement {
  const search = useSearch();
  const [filter, setFilter] = useState(route.params?.filter);
  const devices = useDeviceSearch(search.query, filter);
  const counts = useHomeSummary().data?.deviceCounts;

  return (
    <Screen>
      <LargeTitleHeader
        title="Devices"
        subtitle={counts ? formatCount(counts.total, 'compressor') : 'Compressors and their status'}
        staleSince={devices.staleSince}
        actions={
          <IconButton
            icon="scan"
            accessibilityLabel="Scan a QR label"
            color={colors.primary}
            onPress={() => navigation.navigate('Scan')}
          />
        }
      >
        <SearchField search={search} placeholder="Serial number or company" />
        <FilterChips
          accessibilityLabel="Device status"
          options={listFilterOptions(search.query ? undefined : counts)}
          value={filter}
          onChange={setFilter}
        />
      </LargeTitleHeader>
      <ResourceList
        resource={devices}
        search={search}
        filterKey={filter}
        getKey={(device) => device.id}
        renderItem={(device) => (
          <DeviceCard
            device={device}
            onPress={() => navigation.navigate('DeviceDetail', { deviceId: device.id })}
          />
        )}
        emptyState={filter ? EMPTY_FILTER_STATES[filter] : NO_DEVICES_STATE}
      />
    </Screen>
  );
}
