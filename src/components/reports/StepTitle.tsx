import type { ReactElement } from 'react';
import { useReportForm } from '../../hooks/reports/useReportForm';
import { colors } from '../../theme';
import { describeProgress } from '../../utils/reportValidation';
import { joinDetails } from '../../utils/text';
import { AppText } from '../display/AppText';
import { Column } from '../layout/Flex';

type Props = { title: string; detail: string | null };

export function StepTitle({ title, detail }: Props): ReactElement {
  const progressText = useReportForm(({ template, fields }) => describeProgress(template, fields));
  return (
    <Column gap="xxs">
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      <AppText color={colors.textSecondary}>{joinDetails(detail, progressText)}</AppText>
    </Column>
  );
}
