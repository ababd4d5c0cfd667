import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Resource } from '../../hooks/useResource';
import type { Search } from '../../hooks/useSearch';
import { colors, spacing } from '../../theme';
import type { Stock, StockQuantities } from '../../types/api';
import { formatNumber } from '../../utils/numbers';
import { describeLoadTime, STOCK_CHANNELS } from '../../utils/stock';
import { SearchField } from '../controls/SearchField';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { Column, Row } from '../layout/Flex';
import { LargeTitleHeader } from '../layout/LargeTitleHeader';

type Props = { title: string; stock: Resource<Stock>; search: Search };

function ChannelTotals({ totals }: { totals: StockQuantities | undefined }): ReactElement {
  return (
    <Row align="stretch">
      {STOCK_CHANNELS.map(({ value, label }) => (
        <Card key={value} style={styles.total}>
          <Column gap="xxs" accessible>
            <AppText
              variant="caption"
              color={colors.textSecondary}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </AppText>
            <AppText variant="reading" numberOfLines={1} adjustsFontSizeToFit>
              {totals ? formatNumber(totals[value]) : '–'}
            </AppText>
          </Column>
        </Card>
      ))}
    </Row>
  );
}

export function StockHeader({ title, stock, search }: Props): ReactElement {
  const { data, error, staleSince } = stock;
  const hasControls = data ? data.items.length > 0 : error === null;
  return (
    <LargeTitleHeader
      title={title}
      subtitle={data?.loadedAt ? describeLoadTime(data.loadedAt) : 'By model and channel'}
      staleSince={staleSince}
    >
      {hasControls && (
        <>
          <ChannelTotals totals={data?.totals} />
          <SearchField search={search} placeholder="Filter by model" />
        </>
      )}
    </LargeTitleHeader>
  );
}

const styles = StyleSheet.create({
  total: { flex: 1, marginBottom: spacing.xs, padding: spacing.md },
});
