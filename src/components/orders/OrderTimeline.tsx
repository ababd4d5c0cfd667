import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, spacing, tones } from '../../theme';
import type { ServiceOrder } from '../../types/api';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { Icon } from '../display/Icon';
import { Column, Row } from '../layout/Flex';

type Step = { title: string; isComplete: boolean; details: string; note?: string | null };

function describeEvent(time: string | null, userName: string | null): string {
  return joinDetails(time === null ? 'Time not recorded' : formatDateTime(time), userName);
}

function listSteps(order: ServiceOrder): Step[] {
  const opened = {
    title: 'Opened',
    isComplete: true,
    details: describeEvent(order.openedAt, order.openedByName),
  };
  const started = {
    title: 'Started',
    isComplete: true,
    details: describeEvent(order.startedAt, order.engineerName),
  };
  const closed = {
    title: 'Closed',
    isComplete: true,
    details: describeEvent(order.closedAt, order.closedByName),
    note: order.closingNote,
  };
  const notStarted = {
    title: 'Not started',
    isComplete: false,
    details: 'Waiting for an engineer',
  };
  const notClosed = { title: 'Not closed', isComplete: false, details: 'The work is under way' };

  if (order.status === 'open') return [opened, notStarted];
  if (order.status === 'in_progress') return [opened, started, notClosed];
  return order.startedAt === null ? [opened, closed] : [opened, started, closed];
}

function StepRow({ step, isLast }: { step: Step; isLast: boolean }): ReactElement {
  return (
    <Row gap="md" align="stretch">
      <Column gap="xxs" align="center">
        <Icon
          name={step.isComplete ? 'checkmark-circle' : 'ellipse-outline'}
          color={step.isComplete ? colors.primary : tones.neutral.solid}
        />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column gap="xxs" isFlexible style={!isLast && styles.spacedStep}>
        <AppText variant="row" color={step.isComplete ? colors.text : colors.textSecondary}>
          {step.title}
        </AppText>
        <AppText color={colors.textSecondary}>{step.details}</AppText>
        {Boolean(step.note) && (
          <AppText variant="bodyLarge" selectable>
            {step.note}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

type Props = { order: ServiceOrder };

export function OrderTimeline({ order }: Props): ReactElement {
  const steps = listSteps(order);
  return (
    <Card>
      <AppText role="heading" variant="section">
        Timeline
      </AppText>
      <View>
        {steps.map((step, index) => (
          <StepRow key={step.title} step={step} isLast={index === steps.length - 1} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  connector: {
    flex: 1,
    width: borderWidths.thick,
    marginBottom: spacing.xxs,
    backgroundColor: colors.border,
  },
  spacedStep: { paddingBottom: spacing.lg },
});
