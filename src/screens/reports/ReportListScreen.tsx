import { type ReactElement, useState } from 'react';
import { FloatingButton } from '../../components/controls/FloatingButton';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/display/Banner';
import { DraftReadErrorBanner } from '../../components/drafts/DraftReadErrorBanner';
import { ConfirmSheet } from '../../components/layout/ConfirmSheet';
import { LargeTitleHeader } from '../../components/layout/LargeTitleHeader';
import { Screen } from '../../components/layout/Screen';
import { DraftCard } from '../../components/reports/DraftCard';
import { QueuedReportCard } from '../../components/reports/QueuedReportCard';
import { ReportCard } from '../../components/reports/ReportCard';
import { ResourceList } from '../../components/states/ResourceList';
import { usePermission } from '../../context/AccountContext';
import { useDeviceSummary } from '../../hooks/devices/useDeviceIndex';
import { type ReportRow, useReportRows } from '../../hooks/reports/useReports';
import type { ScreenProps } from '../../navigation/types';
import { useReportDraftStore } from '../../stores/reportDraftStore';
import { joinDetails } from '../../utils/text';

export function ReportListScreen({ navigation, route }: ScreenProps<'ReportList'>): ReactElement {
  const deviceId = route.params?.deviceId;
  const canWrite = usePermission('reports.write');
  const rows = useReportRows(deviceId);
  const device = useDeviceSummary(deviceId).data;
  const hasReadError = useReportDraftStore((state) => state.hasReadError);
  const loadDrafts = useReportDraftStore((state) => state.loadDrafts);
  const deleteDraft = useReportDraftStore((state) => state.deleteDraft);
  const [draftIdToDelete, setDraftIdToDelete] = useState<string | null>(null);
  const isEmpty = rows.data?.length === 0;
  const hasLocalRowsOnly =
    rows.data !== undefined && rows.error !== null && rows.staleSince === null;

  function handleAdd(): void {
    if (deviceId) navigation.navigate('ReportForm', { deviceId });
    else navigation.navigate('NewReport');
  }

  function renderRow(row: ReportRow): ReactElement {
    const openReport = (): void => navigation.navigate('ReportDetail', { reportId: row.id });
    switch (row.kind) {
      case 'draft':
        return (
          <DraftCard
            draft={row}
            onContinue={() =>
              navigation.navigate('ReportForm', {
                deviceId: row.content.device.id,
                reportId: row.id,
              })
            }
            onDelete={() => setDraftIdToDelete(row.id)}
          />
        );
      case 'queued':
        return <QueuedReportCard entry={row} onPress={openReport} />;
      case 'submitted':
        return <ReportCard report={row} onPress={openReport} />;
    }
  }

  return (
    <Screen>
      <LargeTitleHeader
        title="Reports"
        subtitle={device ? joinDetails(device.serialNo, device.companyName) : 'Maintenance visits'}
        staleSince={rows.staleSince}
      >
        {hasReadError && <DraftReadErrorBanner onRetry={loadDrafts} />}
        {hasLocalRowsOnly && (
          <Banner
            icon="cloud-offline"
            tone="neutral"
            title="Couldn't load past reports. Tap to try again."
            onPress={() => void rows.refetch()}
          />
        )}
      </LargeTitleHeader>
      <ResourceList
        resource={rows}
        getKey={(row) => row.id}
        renderItem={renderRow}
        emptyState={{
          icon: 'document-text-outline',
          tone: 'orange',
          title: 'No reports yet',
          message: canWrite
            ? 'Fill one in at your next visit. It works without a connection too.'
            : "A report appears here after an engineer services a customer's compressor.",
          actions: canWrite && <Button label="Start report" icon="add" onPress={handleAdd} />,
        }}
      />
      {canWrite && !isEmpty && (
        <FloatingButton accessibilityLabel="New report" onPress={handleAdd} />
      )}
      {draftIdToDelete !== null && (
        <ConfirmSheet
          title="Delete this draft?"
          message="Its answers are only on this phone, so they will be deleted for good."
          confirmLabel="Delete draft"
          isDestructive
          onConfirm={() => deleteDraft(draftIdToDelete)}
          onClose={() => setDraftIdToDelete(null)}
        />
      )}
    </Screen>
  );
}
