import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { PagedResource, Resource } from '../../hooks/useResource';
import type { Search } from '../../hooks/useSearch';
import { colors, sizes, spacing } from '../../theme';
import { Button } from '../controls/Button';
import { MessageState, type MessageStateProps } from './MessageState';
import { NoResultsState } from './NoResultsState';
import { ResourceContent } from './ResourceContent';

type Props<Item> = {
  resource: Resource<Item[]> | PagedResource<Item>;
  /** Rows are recycled, so a row must not keep state of its own. */
  renderItem: (item: Item) => ReactElement;
  getKey: (item: Item) => string;
  emptyState: MessageStateProps;
  /** While it holds a query, an empty list shows the no-results state. */
  search?: Search;
  /** Identifies the active filters. The list returns to its top when this changes. */
  filterKey?: string;
  header?: ReactElement;
  skeleton?: ReactNode;
};

function PagingFooter({ resource }: { resource: PagedResource<unknown> }): ReactElement | null {
  if (!resource.hasMore) return null;
  if (resource.error && !resource.isLoadingMore) {
    return <Button label="Load more" variant="secondary" onPress={resource.loadMore} />;
  }
  return <ActivityIndicator aria-label="Loading more" color={colors.primary} />;
}

/** A list of cards with its loading, error, empty and no-results states, refresh and paging. */
export function ResourceList<Item>({
  resource,
  renderItem,
  getKey,
  emptyState,
  search,
  filterKey,
  header,
  skeleton,
}: Props<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(resource.refetch);
  const pagedResource = 'loadMore' in resource ? resource : undefined;

  function renderItems(items: Item[]): ReactElement {
    if (items.length === 0 && search?.query) return <NoResultsState search={search} />;
    if (items.length === 0) return <MessageState {...emptyState} onRefresh={resource.refetch} />;
    return (
      <FlashList
        key={`${filterKey}:${search?.query}`}
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
        ListHeaderComponent={header && <View style={styles.row}>{header}</View>}
        ListFooterComponent={pagedResource && <PagingFooter resource={pagedResource} />}
        ListFooterComponentStyle={styles.row}
        onEndReached={pagedResource?.loadMore}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        // By default a prepended row would stay hidden above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingTop: spacing.sm,
          paddingBottom: insets.bottom + sizes.bottomClearance,
        }}
      />
    );
  }

  return (
    <ResourceContent resource={resource} skeleton={skeleton}>
      {renderItems}
    </ResourceContent>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
