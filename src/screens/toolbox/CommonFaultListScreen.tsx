import type { ReactElement } from 'react';
import { SearchField } from '../../components/controls/SearchField';
import { IconBadge } from '../../components/display/IconBadge';
import { LargeTitleHeader } from '../../components/layout/LargeTitleHeader';
import { Screen } from '../../components/layout/Screen';
import { ResourceList } from '../../components/states/ResourceList';
import { CatalogueCard } from '../../components/toolbox/CatalogueCard';
import { useCommonFaults } from '../../hooks/toolbox/useFaults';
import { useSearch } from '../../hooks/useSearch';
import type { ScreenProps } from '../../navigation/types';
import { joinDetails } from '../../utils/text';

export function CommonFaultListScreen({
  navigation,
}: ScreenProps<'CommonFaultList'>): ReactElement {
  const search = useSearch();
  const faults = useCommonFaults(search.query);

  return (
    <Screen>
      <LargeTitleHeader
        title="Common faults"
        subtitle="Likely causes and what to check"
        staleSince={faults.staleSince}
      >
        <SearchField search={search} placeholder="Symptom or part" />
      </LargeTitleHeader>
      <ResourceList
        resource={faults}
        search={search}
        getKey={(fault) => fault.id}
        renderItem={({ id, symptom, causes }) => (
          <CatalogueCard
            badge={<IconBadge icon="build" tone="orange" />}
            title={symptom}
            summary={joinDetails(...causes)}
            onPress={() => navigation.navigate('CommonFaultDetail', { faultId: id })}
          />
        )}
        emptyState={{
          icon: 'build-outline',
          title: 'No common faults yet',
          message: 'Ask your administrator to load them.',
        }}
      />
    </Screen>
  );
}
