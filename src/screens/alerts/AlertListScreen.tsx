import { type ReactElement, useState } from 'react';
import { AcknowledgeSheet } from '../../components/alerts/AcknowledgeSheet';
import { AlertCard } from '../../components/alerts/AlertCard';
import { FilterChips } from '../../components/controls/FilterChips';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { LargeTitleHeader } from '../../components/layout/LargeTitleHeader';
import { Screen } from '../../components/layout/Screen';
import { ResourceList } from '../../components/states/ResourceList';
import { useAlertCounts, useAlerts } from '../../hooks/alerts/useAlerts';
import { useDeviceSummary } from '../../hooks/devices/useDeviceIndex';
import type { ScreenProps } from '../../navigation/types';
import type { AlertStatus, AlertType } from '../../types/api';
import type { AlertItem } from '../../utils/alertAcknowledgements';
import { ALERT_TYPES } from '../../utils/alertTypes';
import { appendCount, formatCount } from '../../utils/numbers';
import { listOptions } from '../../utils/options';
import { joinDetails } from '../../utils/text';

const TYPE_OPTIONS = [{ value: undefined, label: 'All types' }, ...listOptions(ALERT_TYPES)];

const EMPTY_MESSAGES: Record<AlertStatus, string> = {
  open: 'Nothing here needs attention. New alerts appear as they are raised.',
  acknowledged: 'An acknowledged alert stays here until the compressor is back to normal.',
  cleared: 'An alert moves here when the compressor is back to normal.',
};

function describeOpenCount(openCount: number | undefined): string {
  if (openCount === undefined) return 'Faults and reminders';
  if (openCount === 0) return 'None need attention';
  return `${formatCount(openCount, 'needs', 'need')} attention`;
}

export function AlertListScreen({ navigation, route }: ScreenProps<'AlertList'>): ReactElement {
  const deviceId = route.params?.deviceId;
  const [status, setStatus] = useState(route.params?.status ?? 'open');
  const [type, setType] = useState<AlertType>();
  const [selectedAlert, setSelectedAlert] = useState<AlertItem | null>(null);
  const alerts = useAlerts({ deviceId, type, status });
  const counts = useAlertCounts({ deviceId, type }).data;
  const device = useDeviceSummary(deviceId).data;

  return (
    <Screen>
      <LargeTitleHeader
        title="Alerts"
        subtitle={joinDetails(device?.serialNo, describeOpenCount(counts?.open))}
        staleSince={alerts.staleSince}
      >
        <SegmentedControl
          accessibilityLabel="Alert status"
          options={[
            { value: 'open', label: appendCount('Open', counts?.open) },
            { value: 'acknowledged', label: appendCount('Acknowledged', counts?.acknowledged) },
            { value: 'cleared', label: 'Cleared' },
          ]}
          value={status}
          onChange={setStatus}
        />
        <FilterChips
          accessibilityLabel="Alert type"
          options={TYPE_OPTIONS}
          value={type}
          onChange={setType}
        />
      </LargeTitleHeader>
      <ResourceList
        resource={alerts}
        filterKey={`${status}:${type}`}
        getKey={(alert) => alert.id}
        renderItem={(alert) => (
          <AlertCard
            alert={alert}
            onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
            onAcknowledge={() => setSelectedAlert(alert)}
          />
        )}
        emptyState={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: 'No alerts',
          message: EMPTY_MESSAGES[status],
        }}
      />
      {selectedAlert && (
        <AcknowledgeSheet alert={selectedAlert} onClose={() => setSelectedAlert(null)} />
      )}
    </Screen>
  );
}
