import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Resource } from '../../hooks/useResource';
import { useConnectivityStore } from '../../stores/connectivityStore';
import { colors, radii, spacing } from '../../theme';
import { chartSizes } from '../../theme/monitoring';
import type { IconName } from '../../types/presentation';
import { CHART_METRICS, type ChartSeries } from '../../utils/chartSeries';
import { describeError } from '../../utils/errorMessages';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Column } from '../layout/Flex';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';

type NoticeProps = { icon: IconName; message: string; onRetry?: () => unknown };

type Props = { resource: Resource<ChartSeries>; children: (series: ChartSeries) => ReactNode };

function ChartNotice({ icon, message, onRetry }: NoticeProps): ReactElement {
  return (
    <Column align="center" style={styles.notice}>
      <Icon name={icon} size="large" color={colors.textSecondary} />
      <AppText color={colors.textSecondary} align="center">
        {message}
      </AppText>
      {onRetry && (
        <Button label="Retry" icon="refresh" variant="secondary" isCompact onPress={onRetry} />
      )}
    </Column>
  );
}

/** Renders a series that has points, and otherwise its state at the size of a chart. */
export function ChartContent({ resource, children }: Props): ReactNode {
  const isOffline = useConnectivityStore((state) => state.isOffline);
  const { data: series, error, refetch } = resource;

  if (series && series.points.length > 0) return children(series);
  if (series) {
    const metricName = CHART_METRICS[series.metric].label.toLowerCase();
    return (
      <ChartNotice icon="analytics-outline" message={`No ${metricName} readings in this period.`} />
    );
  }
  // Each poll resets `error`, so `isOffline` keeps the notice from alternating with the skeleton.
  if (isOffline || error) {
    const message = isOffline ? 'This chart needs a connection.' : describeError(error);
    return <ChartNotice icon="cloud-offline-outline" message={message} onRetry={refetch} />;
  }
  return (
    <Skeleton>
      <SkeletonBlock height={chartSizes.height} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: chartSizes.height,
    justifyContent: 'center',
    padding: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
});
