import type { ReactElement, ReactNode } from 'react';
import { colors } from '../../theme';
import { CHART_METRICS, type ChartMetric } from '../../utils/chartSeries';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { Column, Row } from '../layout/Flex';

type Props = { title: string; metric: ChartMetric; status?: ReactNode; children: ReactNode };

export function ChartCard({ title, metric, status, children }: Props): ReactElement {
  const { label, unit } = CHART_METRICS[metric];
  return (
    <Card>
      <Column gap="xxs">
        <Row isSpread isWrapping>
          <AppText role="heading" variant="row">
            {title}
          </AppText>
          {status}
        </Row>
        <AppText variant="caption" color={colors.textSecondary}>{`${label}, ${unit}`}</AppText>
      </Column>
      {children}
    </Card>
  );
}
