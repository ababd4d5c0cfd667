import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, radii, spacing, tones } from '../../theme';
import { timelineSizes } from '../../theme/monitoring';
import type { Alert, AlertStatus } from '../../types/api';
import { ALERT_STATUSES, isConditionAlert } from '../../utils/alertTypes';
import { formatDateTime } from '../../utils/dates';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { CardHeader } from '../display/CardHeader';
import { Icon } from '../display/Icon';
import { Column, Row } from '../layout/Flex';

/** `time` is null for a step that has not happened. */
type Step = { status: AlertStatus; title: string; time: string | null; note?: string | null };

function listSteps(alert: Alert): Step[] {
  const { raisedAt, ackAt, clearedAt } = alert;
  const clearingRule = isConditionAlert(alert)
    ? 'It clears when the compressor is back to normal.'
    : 'It clears when the work is recorded.';

  const raised: Step = { status: 'open', title: 'Raised', time: raisedAt };
  const acknowledged: Step = {
    status: 'acknowledged',
    title: ackAt ? `Acknowledged by ${alert.ackByName}` : 'Not acknowledged',
    time: ackAt,
    note: alert.ackNote,
  };
  const cleared: Step = clearedAt
    ? { status: 'cleared', title: 'Cleared', time: clearedAt }
    : { status: 'cleared', title: 'Not cleared yet', time: null, note: clearingRule };

  const wasClearedFirst = ackAt !== null && clearedAt !== null && clearedAt < ackAt;
  return wasClearedFirst ? [raised, cleared, acknowledged] : [raised, acknowledged, cleared];
}

function TimelineStep({ step, isLast }: { step: Step; isLast: boolean }): ReactElement {
  const { icon, tone } = ALERT_STATUSES[step.status];
  const { tint, text } = tones[step.time ? tone : 'neutral'];
  return (
    <Row accessible gap="md" align="stretch">
      <View style={styles.track}>
        <View style={[styles.marker, { backgroundColor: tint }]}>
          <Icon name={step.time ? icon : 'ellipse-outline'} size="small" color={text} />
        </View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <Column gap="xxs" isFlexible style={[styles.texts, !isLast && styles.spacedTexts]}>
        <AppText variant="label" color={step.time ? colors.text : colors.textSecondary}>
          {step.title}
        </AppText>
        {step.time !== null && (
          <AppText variant="caption" color={colors.textSecondary}>
            {formatDateTime(step.time)}
          </AppText>
        )}
        {Boolean(step.note) && (
          <AppText color={step.time ? colors.text : colors.textSecondary}>{step.note}</AppText>
        )}
      </Column>
    </Row>
  );
}

export function AlertTimeline({ alert }: { alert: Alert }): ReactElement {
  const steps = listSteps(alert);
  return (
    <Card>
      <CardHeader title="Timeline" />
      <View>
        {steps.map((step, index) => (
          <TimelineStep key={step.status} step={step} isLast={index === steps.length - 1} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { alignItems: 'center' },
  marker: {
    width: timelineSizes.marker,
    height: timelineSizes.marker,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  connector: { flex: 1, width: borderWidths.thick, backgroundColor: colors.border },
  texts: { paddingTop: spacing.xs },
  spacedTexts: { paddingBottom: spacing.lg },
});
