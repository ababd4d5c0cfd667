import { Fragment, type ReactElement, useState } from 'react';
import type { PagedResource } from '../../hooks/useResource';
import { colors } from '../../theme';
import { describeError } from '../../utils/errorMessages';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { Banner } from '../display/Banner';
import { Card } from '../display/Card';
import { Divider } from '../display/Divider';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';

const ROW_COUNT_INCREMENT = 20;

type Props<Item> = {
  title: string;
  resource: PagedResource<Item>;
  initialRowCount: number;
  emptyMessage: string;
  renderItem: (item: Item) => ReactElement;
};

/** A card that shows the first rows of a paginated list, and more on request. */
export function ExpandableSection<Item extends { id: string }>({
  title,
  resource,
  initialRowCount,
  emptyMessage,
  renderItem,
}: Props<Item>): ReactElement {
  const [rowCount, setRowCount] = useState(initialRowCount);
  const { data, error, hasMore } = resource;
  const items = data ?? [];
  // Cached rows carry the screen's stale label instead of an error.
  const hasVisibleError = error !== null && resource.staleSince === null;

  function handleShowMore(): void {
    const nextRowCount = rowCount + ROW_COUNT_INCREMENT;
    setRowCount(nextRowCount);
    if (nextRowCount > items.length) resource.loadMore();
  }

  return (
    <Card>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {data === undefined && error === null && (
        <Skeleton>
          <SkeletonBlock width="45%" />
          <SkeletonBlock />
          <SkeletonBlock width="70%" />
        </Skeleton>
      )}
      {data?.length === 0 && <AppText color={colors.textSecondary}>{emptyMessage}</AppText>}
      {items.slice(0, rowCount).map((item) => (
        <Fragment key={item.id}>
          <Divider />
          {renderItem(item)}
        </Fragment>
      ))}
      {hasVisibleError && (
        <Banner
          icon="refresh"
          tone="neutral"
          title="Tap to try again"
          message={describeError(error)}
          onPress={() => void resource.refetch()}
        />
      )}
      {(items.length > rowCount || hasMore) && (
        <Button
          label={`Show more ${title.toLowerCase()}`}
          variant="secondary"
          isCompact
          isBusy={resource.isLoadingMore}
          onPress={handleShowMore}
        />
      )}
    </Card>
  );
}
