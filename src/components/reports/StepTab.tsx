import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReportForm } from '../../hooks/reports/useReportForm';
import { colors, sizes, spacing } from '../../theme';
import type { ReportSection } from '../../types/api';
import { countSectionAnswers } from '../../utils/reportValidation';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { ProgressBar } from '../display/ProgressBar';

type Props = { section: ReportSection; stepIndex: number };

/** A step's progress. Pressing it opens the step. */
export function StepTab({ section, stepIndex }: Props): ReactElement {
  const answerCount = useReportForm((state) => countSectionAnswers(section, state.fields));
  const isOpen = useReportForm((state) => state.stepIndex === stepIndex);
  const openStep = useReportForm((state) => state.openStep);
  const itemCount = section.items.length;

  return (
    <Touchable
      role="tab"
      aria-selected={isOpen}
      aria-label={`${section.shortTitle}, ${answerCount} of ${itemCount} answered`}
      onPress={() => openStep(stepIndex)}
      style={styles.tab}
    >
      <View aria-hidden>
        <ProgressBar
          fraction={answerCount / itemCount}
          tone={answerCount === itemCount ? 'success' : 'info'}
          accessibilityLabel={section.title}
        />
      </View>
      <AppText
        variant="chip"
        color={isOpen ? colors.primaryDark : colors.textSecondary}
        numberOfLines={1}
      >
        {section.shortTitle}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    gap: spacing.sm,
    paddingTop: spacing.xxs,
  },
});
