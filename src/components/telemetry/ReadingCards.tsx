import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet } from 'react-native';
import { borderWidths, colors, radii, shadows, spacing, tones } from '../../theme';
import type { ActiveAlert } from '../../types/api';
import { hasMetricAlert } from '../../utils/alertTypes';
import { formatMetricValue } from '../../utils/chartSeries';
import { formatReading, type Metric, METRICS } from '../../utils/metrics';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Column, Row } from '../layout/Flex';

// The minimum width keeps a card's size steady as its value changes. Cards that need more wrap.
const CARD_ROWS: { metrics: Metric[]; minWidth: DimensionValue }[] = [
  { metrics: ['pressureBar', 'tempC'], minWidth: '44%' },
  { metrics: ['currentA', 'freqHz', 'runHours'], minWidth: '30%' },
];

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
  const valueColor = isLive ? colors.text : colors.textSecondary;

  function renderCard(metric: Metric, minWidth: DimensionValue): ReactElement {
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
        style={[styles.card, { minWidth }, metric === selectedMetric && styles.selectedCard]}
      >
        <AppText variant="caption" color={colors.textSecondary}>
          {label}
        </AppText>
        <Row gap="xs" isSpread>
          <AppText variant="reading" color={hasAlert ? tones.error.text : valueColor}>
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
      {CARD_ROWS.map(({ metrics, minWidth }, index) => (
        <Row key={index} align="stretch" style={styles.row}>
          {metrics.map((metric) => renderCard(metric, minWidth))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  card: {
    flexGrow: 1,
    gap: spacing.xxs,
    paddingHorizontal: spacing.md - borderWidths.thick,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: borderWidths.thick,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
  selectedCard: { borderColor: colors.primary },
});
