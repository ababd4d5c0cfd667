import type { ReactElement } from 'react';
import { AcknowledgeSheet } from '../../components/alerts/AcknowledgeSheet';
import { AlertDetail } from '../../components/alerts/AlertDetail';
import { ChartScreenSkeleton } from '../../components/charts/ChartScreenSkeleton';
import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { ResourceContent } from '../../components/states/ResourceContent';
import { useAlert } from '../../hooks/alerts/useAlert';
import type { ScreenProps } from '../../navigation/types';

export function AlertDetailScreen({ navigation, route }: ScreenProps<'AlertDetail'>): ReactElement {
  const resource = useAlert(route.params.alertId);
  return (
    <Screen statusBarStyle="light">
      {resource.data === undefined && <GradientHeader title="Alert" />}
      <ResourceContent resource={resource} skeleton={<ChartScreenSkeleton cardCounts={[1]} />}>
        {(alert) => (
          <AlertDetail
            alert={alert}
            staleSince={resource.staleSince}
            onRefresh={resource.refetch}
            onAcknowledge={() => navigation.setParams({ sheet: 'acknowledge' })}
          />
        )}
      </ResourceContent>
      {resource.data && route.params.sheet === 'acknowledge' && (
        <AcknowledgeSheet
          alert={resource.data}
          onClose={() => navigation.setParams({ sheet: undefined })}
        />
      )}
    </Screen>
  );
}
