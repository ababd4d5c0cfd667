import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import {
  borderWidths,
  colors,
  radii,
  shadows,
  spacing,
  type TextVariant,
  tones,
} from '../../theme';
import type { ActiveAlert } from '../../types/api';
import { hasMetricAlert } from '../../utils/alertTypes';
import { formatMetricValue } from '../../utils/chartSeries';
import { formatReading, type Metric, METRICS } from '../../utils/metrics';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Column, Row } from '../layout/Flex';

const PRIMARY_METRICS: Metric[] = ['pressureBar', 'tempC'];
const SECONDARY_METRICS: Metric[] = ['currentA', 'freqHz', 'runHours'];

type Props = {
  getValue: (metric: Metric) => number | null;
  activeAlerts: ActiveAlert[];
  /** False greys out the values, which are then only the last known ones. */
  isLive: boolean;
  selectedMetric: Metric;
  onSelect: (metric: Metric) => void;
};

export function ReadingCards({
  getValue,
  activeAlerts,
  isLive,
  selectedMetric,
  onSelect,
}: Props): ReactElement {
  const secondaryVariant = useIsNarrowScreen() ? 'row' : 'reading';
  const valueColor = isLive ? colors.text : colors.textSecondary;

  function renderCard(metric: Metric, sizeStyle: ViewStyle, variant: TextVariant): ReactElement {
    const { label, unit } = METRICS[metric];
    const value = getValue(metric);
    const hasAlert = hasMetricAlert(activeAlerts, metric);
    const spokenValue = value === null ? 'no reading' : formatMetricValue(metric, value);
    return (
      <Touchable
        key={metric}
        role="radio"
        aria-checked={metric === selectedMetric}
        aria-label={`${label}, ${spokenValue}${hasAlert ? ', active alert' : ''}`}
        onPress={() => onSelect(metric)}
        style={[styles.card, sizeStyle, metric === selectedMetric && styles.selectedCard]}
      >
        <AppText variant="caption" color={colors.textSecondary}>
          {label}
        </AppText>
        <Row gap="xs" isSpread>
          <AppText
            variant={variant}
            style={styles.value}
            color={hasAlert ? tones.error.text : valueColor}
          >
            {formatReading(metric, value)}
            <AppText variant="caption" color={colors.textSecondary}>{` ${unit}`}</AppText>
          </AppText>
          {hasAlert && <Icon name="warning" size="chip" color={tones.error.text} />}
        </Row>
      </Touchable>
    );
  }

  return (
    <Column role="radiogroup" aria-label="Charted reading">
      <Row align="stretch">
        {PRIMARY_METRICS.map((metric) => renderCard(metric, styles.primaryCard, 'reading'))}
      </Row>
      <Row align="stretch" style={styles.secondaryRow}>
        {SECONDARY_METRICS.map((metric) =>
          renderCard(metric, styles.secondaryCard, secondaryVariant),
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  secondaryRow: { flexWrap: 'wrap' },
  card: {
    justifyContent: 'space-between',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md - borderWidths.thick,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: borderWidths.thick,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
  primaryCard: { flex: 1 },
  // The minimum width keeps a card's size steady as its value changes.
  secondaryCard: { flexGrow: 1, minWidth: '29%' },
  value: { fontVariant: ['tabular-nums'] },
  selectedCard: { borderColor: colors.primary },
});
