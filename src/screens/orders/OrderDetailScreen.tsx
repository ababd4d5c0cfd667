import type { ReactElement } from 'react';
import { StatusChip } from '../../components/display/StatusChip';
import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { OrderActions } from '../../components/orders/OrderActions';
import { OrderSummary } from '../../components/orders/OrderSummary';
import { OrderTimeline } from '../../components/orders/OrderTimeline';
import { ResourceContent } from '../../components/states/ResourceContent';
import { usePermission } from '../../context/AccountContext';
import { useOrder } from '../../hooks/orders/useOrders';
import type { ScreenProps } from '../../navigation/types';
import { ORDER_STATUSES } from '../../utils/orders';

export function OrderDetailScreen({ navigation, route }: ScreenProps<'OrderDetail'>): ReactElement {
  const resource = useOrder(route.params.orderId);
  const canWrite = usePermission('orders.write');
  const { data } = resource;

  return (
    <Screen statusBarStyle="light">
      <GradientHeader
        title={data?.orderNo ?? 'Service order'}
        subtitle={data?.companyName ?? undefined}
        accessory={data && <StatusChip {...ORDER_STATUSES[data.status]} />}
        staleSince={resource.staleSince}
      />
      <ResourceContent resource={resource}>
        {(order) => (
          <>
            <ScrollBody onRefresh={resource.refetch}>
              <OrderSummary
                order={order}
                onOpenDevice={() =>
                  navigation.navigate('DeviceDetail', { deviceId: order.deviceId })
                }
              />
              <OrderTimeline order={order} />
            </ScrollBody>
            {canWrite && <OrderActions order={order} onConflict={resource.refetch} />}
          </>
        )}
      </ResourceContent>
    </Screen>
  );
}
