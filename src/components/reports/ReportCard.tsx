import type { ReactElement } from 'react';
import type { ReportSummary } from '../../types/api';
import type { Presentation } from '../../types/presentation';
import { formatDate } from '../../utils/dates';
import { colors } from '../../theme';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { CardHeader } from '../display/CardHeader';
import { Divider } from '../display/Divider';
import { StatusChip } from '../display/StatusChip';
import { Row } from '../layout/Flex';

const CONDITIONS: Record<string, Presentation> = {
  normal: { label: 'Normal', icon: 'checkmark-circle', tone: 'success' },
  attention_required: { label: 'Attention', icon: 'warning', tone: 'warning' },
  out_of_service: { label: 'Out of service', icon: 'close-circle', tone: 'error' },
};

type Props = { report: ReportSummary; onPress: () => void };

export function ReportCard({ report, onPress }: Props): ReactElement {
  const condition = CONDITIONS[report.overallCondition];
  return (
    <Card onPress={onPress}>
      <CardHeader
        icon="document-text"
        title={report.serialNo}
        subtitle={report.companyName ?? undefined}
        accessory={condition && <StatusChip {...condition} />}
      />
      <Divider />
      <Row isSpread isWrapping>
        <AppText variant="label">{formatDate(report.submitDate)}</AppText>
        <AppText color={colors.textSecondary}>{report.authorName}</AppText>
      </Row>
    </Card>
  );
}
