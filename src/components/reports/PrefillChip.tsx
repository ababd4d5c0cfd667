import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import type { PrefillSource } from '../../types/api';
import type { Presentation } from '../../types/presentation';
import { formatShortDateTime } from '../../utils/dates';
import type { ReportField } from '../../utils/reportFields';
import { StatusChip } from '../display/StatusChip';

const SOURCES: Record<PrefillSource, Presentation> = {
  previous: { label: 'Last visit', icon: 'time-outline', tone: 'neutral' },
  model: { label: 'From model', icon: 'speedometer-outline', tone: 'neutral' },
  customer: { label: 'From customer', icon: 'business-outline', tone: 'neutral' },
  derived: { label: 'Calculated', icon: 'calculator-outline', tone: 'neutral' },
  telemetry: { label: 'Live', icon: 'radio', tone: 'info' },
};

type Props = { field: ReportField | undefined };

/** Names the source of a prefilled value. */
export function PrefillChip({ field }: Props): ReactElement | null {
  if (!field?.source) return null;

  const { label, icon, tone } = SOURCES[field.source];
  const timeSuffix = field.measuredAt ? ` at ${formatShortDateTime(field.measuredAt)}` : '';
  return (
    <View style={styles.chip}>
      <StatusChip label={label + timeSuffix} icon={icon} tone={tone} />
    </View>
  );
}

// No taller than the label, so that the input does not move when an edit removes the chip.
const styles = StyleSheet.create({ chip: { marginVertical: -spacing.xxs } });
