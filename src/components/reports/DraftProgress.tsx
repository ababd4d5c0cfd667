import type { ReactElement } from 'react';
import { useDraftProgress } from '../../hooks/reports/useDraftProgress';
import { colors } from '../../theme';
import type { ReportFields } from '../../utils/reportFields';
import { joinDetails } from '../../utils/text';
import { AppText } from '../display/AppText';
import { ProgressBar } from '../display/ProgressBar';
import { Column } from '../layout/Flex';

type Props = { fields: ReportFields; detail?: string };

export function DraftProgress({ fields, detail }: Props): ReactElement {
  const { text, fraction } = useDraftProgress(fields);
  return (
    <Column gap="xs">
      <AppText variant="caption" color={colors.textSecondary}>
        {joinDetails(text, detail)}
      </AppText>
      <ProgressBar fraction={fraction} tone="orange" accessibilityLabel="Progress" />
    </Column>
  );
}
