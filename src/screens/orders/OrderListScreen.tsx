import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { FilterChips } from '../../components/controls/FilterChips';
import { FloatingButton } from '../../components/controls/FloatingButton';
import { SearchField } from '../../components/controls/SearchField';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { LargeTitleHeader } from '../../components/layout/LargeTitleHeader';
import { Screen } from '../../components/layout/Screen';
import { OrderCard } from '../../components/orders/OrderCard';
import { ResourceList } from '../../components/states/ResourceList';
import { usePermission } from '../../context/AccountContext';
import { useDeviceSummary } from '../../hooks/devices/useDeviceIndex';
import { useOrders } from '../../hooks/orders/useOrders';
import { useSearch } from '../../hooks/useSearch';
import type { ScreenProps } from '../../navigation/types';
import { orderSizes } from '../../theme/orders';
import type { OrderStatus } from '../../types/api';
import { listOptions, type Option } from '../../utils/options';
import { ORDER_STATUSES } from '../../utils/orders';
import { joinDetails } from '../../utils/text';

type OwnerFilter = 'all' | 'mine';

const OWNER_OPTIONS: Option<OwnerFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'mine', label: 'Mine' },
];
const STATUS_OPTIONS = [{ value: undefined, label: 'Any' }, ...listOptions(ORDER_STATUSES)];

export function OrderListScreen({ navigation, route }: ScreenProps<'OrderList'>): ReactElement {
  const deviceId = route.params?.deviceId;
  const canWrite = usePermission('orders.write');
  const search = useSearch(route.params?.searchText);
  const [status, setStatus] = useState<OrderStatus>();
  const [owner, setOwner] = useState<OwnerFilter>('all');
  const device = useDeviceSummary(deviceId).data;
  const orders = useOrders({
    q: search.query || undefined,
    deviceId,
    status,
    filter: owner === 'mine' ? owner : undefined,
  });
  const isFiltered = status !== undefined || owner === 'mine';

  function handleAdd(): void {
    if (deviceId) navigation.navigate('OrderForm', { deviceId });
    else navigation.navigate('OrderDevicePicker');
  }

  function handleClearFilters(): void {
    setStatus(undefined);
    setOwner('all');
  }

  return (
    <Screen>
      <LargeTitleHeader
        title="Service orders"
        subtitle={device ? joinDetails(device.serialNo, device.model) : 'After-sales work'}
        staleSince={orders.staleSince}
        actions={
          canWrite && (
            <View style={styles.ownerFilter}>
              <SegmentedControl
                accessibilityLabel="Whose orders"
                options={OWNER_OPTIONS}
                value={owner}
                onChange={setOwner}
              />
            </View>
          )
        }
      >
        <SearchField search={search} placeholder="Company, phone, serial, order" />
        <FilterChips
          accessibilityLabel="Order status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
        />
      </LargeTitleHeader>
      <ResourceList
        resource={orders}
        search={search}
        filterKey={`${status}:${owner}`}
        getKey={(order) => order.id}
        renderItem={(order) => (
          <OrderCard
            order={order}
            onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
          />
        )}
        emptyState={{
          icon: 'construct-outline',
          tone: 'violet',
          title: 'No service orders',
          message: isFiltered
            ? 'No order matches these filters.'
            : 'An order appears here when an engineer opens it.',
          actions: isFiltered && (
            <Button label="Clear filters" variant="secondary" onPress={handleClearFilters} />
          ),
        }}
      />
      {canWrite && <FloatingButton accessibilityLabel="New service order" onPress={handleAdd} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ ownerFilter: { width: orderSizes.ownerFilter, flexShrink: 1 } });
