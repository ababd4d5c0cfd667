import { type ReactElement, useState } from 'react';
import { Button } from '../../components/controls/Button';
import { FilterChips } from '../../components/controls/FilterChips';
import { SearchField } from '../../components/controls/SearchField';
import { LargeTitleHeader } from '../../components/layout/LargeTitleHeader';
import { Screen } from '../../components/layout/Screen';
import { ResourceList } from '../../components/states/ResourceList';
import { ManualCard } from '../../components/toolbox/ManualCard';
import { useManuals } from '../../hooks/toolbox/useManuals';
import { useSearch } from '../../hooks/useSearch';
import type { ScreenProps } from '../../navigation/types';
import type { Option } from '../../utils/options';

type Filter = 'model' | 'all' | 'downloaded';

const COMMON_FILTERS: Option<Filter>[] = [
  { value: 'all', label: 'All models' },
  { value: 'downloaded', label: 'On this phone' },
];

const EMPTY_TEXTS: Record<Filter, { title: string; message: string }> = {
  model: { title: 'No manual for this model', message: 'Ask your administrator to upload one.' },
  all: { title: 'No manuals yet', message: 'Ask your administrator to upload them.' },
  downloaded: {
    title: 'No manuals on this phone',
    message: 'Open a manual while you have signal, and it stays available offline.',
  },
};

export function ManualListScreen({ navigation, route }: ScreenProps<'ManualList'>): ReactElement {
  const model = route.params?.model;
  const search = useSearch();
  const [filter, setFilter] = useState<Filter>(model ? 'model' : 'all');
  const manuals = useManuals({
    searchText: search.query,
    model: filter === 'model' ? model : undefined,
    isDownloadedOnly: filter === 'downloaded',
  });

  return (
    <Screen>
      <LargeTitleHeader
        title="Manuals"
        subtitle="Open one to keep it on this phone"
        staleSince={manuals.staleSince}
      >
        <SearchField search={search} placeholder="Model or title" />
        <FilterChips<Filter>
          accessibilityLabel="Filter manuals"
          options={model ? [{ value: 'model', label: model }, ...COMMON_FILTERS] : COMMON_FILTERS}
          value={filter}
          onChange={setFilter}
        />
      </LargeTitleHeader>
      <ResourceList
        resource={manuals}
        search={search}
        filterKey={filter}
        getKey={(manual) => manual.id}
        renderItem={(manual) => (
          <ManualCard
            manual={manual}
            onPress={() => navigation.navigate('ManualViewer', { manualId: manual.id })}
          />
        )}
        emptyState={{
          ...EMPTY_TEXTS[filter],
          icon: 'book-outline',
          actions: filter !== 'all' && (
            <Button label="Show all manuals" variant="secondary" onPress={() => setFilter('all')} />
          ),
        }}
      />
    </Screen>
  );
}
