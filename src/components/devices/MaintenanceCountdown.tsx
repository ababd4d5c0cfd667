import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, tones } from '../../theme';
import type { DeviceSummary } from '../../types/api';
import { countDaysBetween, formatDate } from '../../utils/dates';
import { DUE_STATUSES, getDueStatus } from '../../utils/deviceStatus';
import { formatCount } from '../../utils/numbers';
import { AppText } from '../display/AppText';
import { Banner } from '../display/Banner';
import { ProgressBar } from '../display/ProgressBar';
import { Column, Row } from '../layout/Flex';

type Props = { device: DeviceSummary; today: string };

function describeCountdown(remainingDayCount: number): { headline: string; explanation: string } {
  if (remainingDayCount === 0) return { headline: 'Today', explanation: 'is the due date' };
  return {
    headline: formatCount(Math.abs(remainingDayCount), 'day'),
    explanation: remainingDayCount > 0 ? 'until the next maintenance' : 'past the due date',
  };
}

export function MaintenanceCountdown({ device, today }: Props): ReactElement {
  const { lastMaintenanceAt: lastDate, nextMaintenanceAt: dueDate } = device;
  if (lastDate === null || dueDate === null) {
    return (
      <Banner
        icon="calendar-outline"
        tone="neutral"
        title="No maintenance recorded"
        message="The first maintenance report sets this compressor's due date."
      />
    );
  }

  const { tone } = DUE_STATUSES[getDueStatus(dueDate, today)];
  const { headline, explanation } = describeCountdown(countDaysBetween(today, dueDate));
  return (
    <Column gap="md" style={[styles.panel, { backgroundColor: tones[tone].tint }]}>
      <Row align="baseline" isWrapping>
        <AppText variant="title" color={tones[tone].text}>
          {headline}
        </AppText>
        <AppText color={tones[tone].text}>{explanation}</AppText>
      </Row>
      <ProgressBar
        tone={tone}
        fraction={countDaysBetween(lastDate, today) / countDaysBetween(lastDate, dueDate)}
        accessibilityLabel="Maintenance interval used"
      />
      <Row isSpread isWrapping>
        <Column gap="xxs">
          <AppText variant="caption" color={tones.neutral.text}>
            Last maintenance
          </AppText>
          <AppText variant="row">{formatDate(lastDate)}</AppText>
        </Column>
        <Column gap="xxs" align="flex-end">
          <AppText variant="caption" color={tones.neutral.text}>
            Next due
          </AppText>
          <AppText variant="row">{formatDate(dueDate)}</AppText>
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ panel: { padding: spacing.lg, borderRadius: radii.card } });
