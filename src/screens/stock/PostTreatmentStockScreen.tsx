import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ResourceList } from '../../components/states/ResourceList';
import { NO_STOCK_STATE } from '../../components/stock/emptyStates';
import { StockGroupCard } from '../../components/stock/StockGroupCard';
import { StockHeader } from '../../components/stock/StockHeader';
import { StockSkeleton } from '../../components/stock/StockSkeleton';
import { usePostTreatmentStock } from '../../hooks/stock/useStock';
import { useSearch } from '../../hooks/useSearch';
import { filterByModel, groupByCategory } from '../../utils/stock';

export function PostTreatmentStockScreen(): ReactElement {
  const search = useSearch();
  const stock = usePostTreatmentStock();
  const groups = stock.data && groupByCategory(filterByModel(stock.data.items, search.query));

  return (
    <Screen>
      <StockHeader title="Post-treatment stock" stock={stock} search={search} />
      <ResourceList
        resource={{ ...stock, data: groups }}
        search={search}
        getKey={(group) => group.category}
        renderItem={(group) => <StockGroupCard group={group} />}
        emptyState={NO_STOCK_STATE}
        skeleton={<StockSkeleton />}
      />
    </Screen>
  );
}
