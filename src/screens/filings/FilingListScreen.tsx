import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { FloatingButton } from '../../components/controls/FloatingButton';
import { FilingCard } from '../../components/filings/FilingCard';
import { LargeTitleHeader } from '../../components/layout/LargeTitleHeader';
import { Screen } from '../../components/layout/Screen';
import { ResourceList } from '../../components/states/ResourceList';
import { useFilings } from '../../hooks/filings/useFilings';
import type { ScreenProps } from '../../navigation/types';

export function FilingListScreen({ navigation }: ScreenProps<'FilingList'>): ReactElement {
  const filings = useFilings();
  const newestFilingId = filings.data?.[0]?.id;
  const handleAdd = (): void => navigation.navigate('FilingForm');

  return (
    <Screen>
      <LargeTitleHeader
        title="Filings"
        subtitle="Companies that may become partners"
        staleSince={filings.staleSince}
      />
      <ResourceList
        resource={filings}
        // Returns to the top after a submit, where the new filing shows its status.
        filterKey={newestFilingId}
        getKey={(filing) => filing.id}
        renderItem={(filing) => (
          <FilingCard
            filing={filing}
            onOpenCustomer={(customerId) => navigation.navigate('CustomerDetail', { customerId })}
          />
        )}
        emptyState={{
          icon: 'business-outline',
          title: 'No filings — add one',
          message: "File a company you're talking to, and follow its approval here.",
          actions: <Button label="File a company" icon="add" onPress={handleAdd} />,
        }}
      />
      {filings.data?.length !== 0 && (
        <FloatingButton accessibilityLabel="File a company" onPress={handleAdd} />
      )}
    </Screen>
  );
}
