import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { CustomerContactCard } from '../../components/customers/CustomerContactCard';
import { CustomerDeviceRow } from '../../components/customers/CustomerDeviceRow';
import { ExpandableSection } from '../../components/customers/ExpandableSection';
import { FavouriteButton } from '../../components/customers/FavouriteButton';
import { FollowUpRow } from '../../components/customers/FollowUpRow';
import { BottomBar } from '../../components/layout/BottomBar';
import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ResourceContent } from '../../components/states/ResourceContent';
import { useCustomerDevices } from '../../hooks/customers/useCustomerDevices';
import { useCustomer } from '../../hooks/customers/useCustomers';
import { useFollowUps } from '../../hooks/customers/useFollowUps';
import type { ScreenProps } from '../../navigation/types';
import { colors } from '../../theme';

export function CustomerDetailScreen({
  navigation,
  route,
}: ScreenProps<'CustomerDetail'>): ReactElement {
  const { customerId } = route.params;
  const customer = useCustomer(customerId);
  const followUps = useFollowUps(customerId);
  const devices = useCustomerDevices(customerId, customer.data?.companyName);

  function handleRefresh(): Promise<unknown> {
    return Promise.all([customer.refetch(), followUps.refetch(), devices.refetch()]);
  }

  return (
    <Screen statusBarStyle="light">
      <GradientHeader
        title={customer.data?.companyName ?? 'Customer'}
        subtitle={customer.data?.region ?? undefined}
        staleSince={customer.staleSince ?? followUps.staleSince ?? devices.staleSince}
        actions={
          customer.data && <FavouriteButton customer={customer.data} color={colors.textInverse} />
        }
      />
      <ResourceContent resource={{ ...customer, refetch: handleRefresh }}>
        {(overview) => (
          <>
            <ScrollBody onRefresh={handleRefresh}>
              <CustomerContactCard
                customer={overview}
                onOpenOrders={() =>
                  navigation.navigate('OrderList', { searchText: overview.companyName })
                }
              />
              <ExpandableSection
                title="Follow-ups"
                resource={followUps}
                initialRowCount={2}
                emptyMessage="No follow-ups yet. Add one after your next call or visit."
                renderItem={(followUp) => <FollowUpRow followUp={followUp} />}
              />
              <ExpandableSection
                title="Devices"
                resource={devices}
                initialRowCount={10}
                emptyMessage="No devices yet. A compressor appears here once it is commissioned."
                renderItem={(device) => (
                  <CustomerDeviceRow
                    device={device}
                    onPress={() => navigation.navigate('DeviceDetail', { deviceId: device.id })}
                  />
                )}
              />
            </ScrollBody>
            <BottomBar>
              <Button
                label="Add follow-up"
                icon="add"
                onPress={() => navigation.navigate('FollowUpForm', { customerId })}
              />
            </BottomBar>
          </>
        )}
      </ResourceContent>
    </Screen>
  );
}
