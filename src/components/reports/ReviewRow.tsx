import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReportForm } from '../../hooks/reports/useReportForm';
import { colors, sizes, spacing, tones } from '../../theme';
import type { ReportItem } from '../../types/api';
import { formatAnswer } from '../../utils/reportFields';
import { getWarning, validateField } from '../../utils/reportValidation';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Column, Row } from '../layout/Flex';

type Props = { item: ReportItem };

/** An answer with its error or warning. Pressing it opens the item in its step. */
export function ReviewRow({ item }: Props): ReactElement {
  const field = useReportForm((state) => state.fields[item.key]);
  const warning = useReportForm((state) => getWarning(item, state));
  const openItem = useReportForm((state) => state.openItem);
  const { answer, error } = validateField(item, field);
  const message = error ?? warning;

  return (
    <Touchable onPress={() => openItem(item.key)} style={styles.row}>
      <Column gap="xxs" isFlexible>
        <Row isSpread isWrapping>
          <AppText>{item.label}</AppText>
          <AppText variant="label">
            {answer === undefined ? field?.input : formatAnswer(item, answer)}
          </AppText>
        </Row>
        {message !== undefined && (
          <AppText variant="caption" color={tones[error ? 'error' : 'warning'].text}>
            {message}
          </AppText>
        )}
      </Column>
      <Icon name="chevron-forward" size="small" color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
