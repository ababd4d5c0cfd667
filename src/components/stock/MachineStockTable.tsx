import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { borderWidths, colors, radii, sizes, spacing, tones, typography } from '../../theme';
import { stockColumnFlex } from '../../theme/stock';
import type { StockItem } from '../../types/api';
import { formatNumber } from '../../utils/numbers';
import { describeChannels, STOCK_CHANNELS } from '../../utils/stock';
import { AppText } from '../display/AppText';

function HeaderRow(): ReactElement {
  // Each item row names its channels for screen readers.
  return (
    <View aria-hidden style={[styles.row, styles.headerRow]}>
      <AppText variant="chip" color={tones.neutral.text} style={{ flex: stockColumnFlex.model }}>
        Model
      </AppText>
      {STOCK_CHANNELS.map(({ value, label }) => (
        <AppText
          key={value}
          variant="chip"
          color={tones.neutral.text}
          align="right"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={{ flex: stockColumnFlex[value] }}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

function ItemRow({ item, isLast }: { item: StockItem; isLast: boolean }): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${item.model}: ${describeChannels(item)}`}
      style={[styles.row, isLast && styles.lastRow]}
    >
      <AppText variant="row" style={{ flex: stockColumnFlex.model }}>
        {item.model}
      </AppText>
      {STOCK_CHANNELS.map(({ value }) => (
        <AppText
          key={value}
          variant={item[value] === 0 ? 'row' : 'bodyLarge'}
          color={item[value] === 0 ? tones.error.text : colors.text}
          align="right"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[styles.quantity, { flex: stockColumnFlex[value] }]}
        >
          {formatNumber(item[value])}
        </AppText>
      ))}
    </View>
  );
}

type Props = { items: StockItem[]; onRefresh: () => Promise<unknown> };

/** The column headings stay in view while the rows scroll. */
export function MachineStockTable({ items, onRefresh }: Props): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <>
      <HeaderRow />
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <ItemRow item={item} isLast={index === items.length - 1} />
        )}
        refreshControl={useRefreshControl(onRefresh)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: bottomInset + spacing.lg }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: borderWidths.regular,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  headerRow: {
    minHeight: sizes.touchTarget,
    marginTop: spacing.sm,
    borderTopWidth: borderWidths.regular,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: tones.neutral.tint,
  },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  quantity: { fontVariant: typography.reading.fontVariant },
});
