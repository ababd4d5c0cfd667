import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import type { StockItem } from '../../types/api';
import { formatCount, formatNumber } from '../../utils/numbers';
import { describeChannels, type StockGroup, sumChannels } from '../../utils/stock';
import { joinDetails } from '../../utils/text';
import { AppText } from '../display/AppText';
import { CardHeader } from '../display/CardHeader';
import { RowGroup } from '../display/RowGroup';
import { StatusChip } from '../display/StatusChip';
import { Column, Row } from '../layout/Flex';

function ItemRow({ item }: { item: StockItem }): ReactElement {
  const quantity = sumChannels(item);
  return (
    <Column
      gap="xxs"
      accessible
      role="group"
      aria-label={`${item.model}: ${formatNumber(quantity)} in stock. ${describeChannels(item)}`}
    >
      <Row isSpread>
        <AppText variant="row" style={styles.model}>
          {item.model}
        </AppText>
        {quantity === 0 ? (
          <StatusChip label="Out of stock" icon="alert-circle" tone="error" />
        ) : (
          <AppText variant="row">{formatNumber(quantity)}</AppText>
        )}
      </Row>
      <AppText color={colors.textSecondary}>{describeChannels(item)}</AppText>
    </Column>
  );
}

type Props = { group: StockGroup };

export function StockGroupCard({ group }: Props): ReactElement {
  const { label, icon, tone, items } = group;
  const quantity = items.reduce((total, item) => total + sumChannels(item), 0);
  return (
    <RowGroup>
      <CardHeader
        icon={icon}
        tone={tone}
        title={label}
        titleVariant="section"
        subtitle={joinDetails(
          `${formatNumber(quantity)} in stock`,
          formatCount(items.length, 'model'),
        )}
      />
      {items.map((item) => (
        <ItemRow key={item.id} item={item} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ model: { flex: 1 } });
