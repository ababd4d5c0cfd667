import type { ReactElement } from 'react';
import { FollowUpForm } from '../../components/customers/FollowUpForm';
import { LargeTitleHeader } from '../../components/layout/LargeTitleHeader';
import { Screen } from '../../components/layout/Screen';
import { ResourceContent } from '../../components/states/ResourceContent';
import { showToast } from '../../components/states/toast';
import { useCustomer } from '../../hooks/customers/useCustomers';
import { useQueueEntries } from '../../hooks/queue/useQueue';
import type { ScreenProps } from '../../navigation/types';

export function FollowUpFormScreen({
  navigation,
  route,
}: ScreenProps<'FollowUpForm'>): ReactElement {
  const { customerId, followUpId } = route.params;
  const customer = useCustomer(customerId);
  // A rejected follow-up opens from its own payload, because its customer may be unreadable.
  const editedEntry = useQueueEntries('createFollowUp').find(({ id }) => id === followUpId);

  function handleSaved(): void {
    navigation.goBack();
    showToast('Follow-up saved');
  }

  return (
    <Screen>
      <LargeTitleHeader
        title={editedEntry ? 'Edit follow-up' : 'Add follow-up'}
        subtitle={editedEntry?.payload.companyName ?? customer.data?.companyName}
      />
      {editedEntry ? (
        <FollowUpForm {...editedEntry.payload} onSaved={handleSaved} />
      ) : (
        <ResourceContent resource={customer}>
          {({ companyName }) => (
            <FollowUpForm
              key={customerId}
              customerId={customerId}
              companyName={companyName}
              onSaved={handleSaved}
            />
          )}
        </ResourceContent>
      )}
    </Screen>
  );
}
