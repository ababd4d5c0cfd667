import { type ReactElement, useState } from 'react';
import { Button } from '../../components/controls/Button';
import { FilterChips } from '../../components/controls/FilterChips';
import { SearchField } from '../../components/controls/SearchField';
import { CustomerCard } from '../../components/customers/CustomerCard';
import { LargeTitleHeader } from '../../components/layout/LargeTitleHeader';
import { Screen } from '../../components/layout/Screen';
import type { MessageStateProps } from '../../components/states/MessageState';
import { ResourceList } from '../../components/states/ResourceList';
import { useCustomers } from '../../hooks/customers/useCustomers';
import { useSearch } from '../../hooks/useSearch';
import type { ScreenProps } from '../../navigation/types';
import type { CustomerFilter } from '../../types/api';
import type { Option } from '../../utils/options';

const FILTER_OPTIONS: Option<CustomerFilter | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'favourites', label: 'Favourites' },
  { value: 'follow_up_due', label: 'Follow-up due' },
];

const EMPTY_STATES: Record<CustomerFilter | 'all', MessageStateProps> = {
  all: {
    icon: 'people-outline',
    tone: 'violet',
    title: 'No customers yet',
    message: 'A company appears here when your administrator assigns it or approves your filing.',
  },
  favourites: {
    icon: 'star-outline',
    tone: 'warning',
    title: 'No favourites yet',
    message: 'Tap the star on a customer to keep them in this list.',
  },
  follow_up_due: {
    icon: 'checkmark-done-outline',
    tone: 'success',
    title: 'No follow-ups due',
    message: 'A customer appears here from the next action date that you set.',
  },
};

export function CustomerListScreen({
  navigation,
  route,
}: ScreenProps<'CustomerList'>): ReactElement {
  const search = useSearch();
  const [filter, setFilter] = useState(route.params?.filter);
  const customers = useCustomers(search.query, filter);
  const emptyAction = filter ? (
    <Button label="Show all customers" variant="secondary" onPress={() => setFilter(undefined)} />
  ) : (
    <Button label="File a company" icon="add" onPress={() => navigation.navigate('FilingForm')} />
  );

  return (
    <Screen>
      <LargeTitleHeader
        title="My customers"
        subtitle="Their machines and your follow-ups"
        staleSince={customers.staleSince}
      >
        <SearchField search={search} placeholder="Company or phone" />
        <FilterChips
          accessibilityLabel="Customer filter"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      </LargeTitleHeader>
      <ResourceList
        resource={customers}
        search={search}
        filterKey={filter}
        getKey={(customer) => customer.id}
        renderItem={(customer) => (
          <CustomerCard
            customer={customer}
            onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
          />
        )}
        emptyState={{ ...EMPTY_STATES[filter ?? 'all'], actions: emptyAction }}
      />
    </Screen>
  );
}
