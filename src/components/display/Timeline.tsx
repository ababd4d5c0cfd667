import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, radii, spacing, tones } from '../../theme';
import { timelineSizes } from '../../theme/monitoring';
import type { Presentation } from '../../types/presentation';
import { Column, Row } from '../layout/Flex';
import { AppText } from './AppText';
import { Card } from './Card';
import { CardHeader } from './CardHeader';
import { Icon } from './Icon';

/** `icon` and `tone` apply once the step is complete. */
export type TimelineStep = Presentation & {
  isComplete: boolean;
  details?: string | null;
  note?: string | null;
};

function StepRow({ step, isLast }: { step: TimelineStep; isLast: boolean }): ReactElement {
  const { label, icon, tone, isComplete, details, note } = step;
  const { tint, text } = tones[isComplete ? tone : 'neutral'];
  return (
    <Row accessible gap="md" align="stretch">
      <View style={styles.track}>
        <View style={[styles.marker, { backgroundColor: tint }]}>
          <Icon name={isComplete ? icon : 'ellipse-outline'} size="small" color={text} />
        </View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <Column gap="xxs" isFlexible style={[styles.texts, !isLast && styles.spacedTexts]}>
        <AppText variant="label" color={isComplete ? colors.text : colors.textSecondary}>
          {label}
        </AppText>
        {Boolean(details) && (
          <AppText variant="caption" color={colors.textSecondary}>
            {details}
          </AppText>
        )}
        {Boolean(note) && <AppText selectable>{note}</AppText>}
      </Column>
    </Row>
  );
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactElement {
  return (
    <Card>
      <CardHeader title="Timeline" />
      <View>
        {steps.map((step, index) => (
          <StepRow key={step.label} step={step} isLast={index === steps.length - 1} />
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
