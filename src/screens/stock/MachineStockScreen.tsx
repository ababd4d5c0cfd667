import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { MessageState } from '../../components/states/MessageState';
import { NoResultsState } from '../../components/states/NoResultsState';
import { ResourceContent } from '../../components/states/ResourceContent';
import { NO_STOCK_STATE } from '../../components/stock/emptyStates';
import { MachineStockTable } from '../../components/stock/MachineStockTable';
import { StockHeader } from '../../components/stock/StockHeader';
import { StockSkeleton } from '../../components/stock/StockSkeleton';
import { useMachineStock } from '../../hooks/stock/useStock';
import { useSearch } from '../../hooks/useSearch';
import type { Stock } from '../../types/api';
import { filterByModel } from '../../utils/stock';

export function MachineStockScreen(): ReactElement {
  const search = useSearch();
  const stock = useMachineStock();

  function renderStock({ items }: Stock): ReactElement {
    if (items.length === 0) return <MessageState {...NO_STOCK_STATE} onRefresh={stock.refetch} />;

    const matchingItems = filterByModel(items, search.query);
    if (matchingItems.length === 0) return <NoResultsState search={search} />;
    return <MachineStockTable key={search.query} items={matchingItems} onRefresh={stock.refetch} />;
  }

  return (
    <Screen>
      <StockHeader title="Machine stock" stock={stock} search={search} />
      <ResourceContent resource={stock} skeleton={<StockSkeleton />}>
        {renderStock}
      </ResourceContent>
    </Screen>
  );
}
