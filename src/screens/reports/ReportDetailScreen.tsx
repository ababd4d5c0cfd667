import type { ReactElement } from 'react';
import { PdfDocumentView } from '../../components/documents/PdfDocumentView';
import { HeaderBar } from '../../components/layout/HeaderBar';
import { Screen } from '../../components/layout/Screen';
import { QueuedReport } from '../../components/reports/QueuedReport';
import { LoadErrorState } from '../../components/states/LoadErrorState';
import { CardListSkeleton } from '../../components/states/Skeleton';
import { useQueuedReport } from '../../hooks/reports/useQueuedReport';
import { useReport } from '../../hooks/reports/useReports';
import type { ScreenProps } from '../../navigation/types';
import { joinDetails } from '../../utils/text';

function SubmittedReport({ reportId }: { reportId: string }): ReactElement {
  const { data: report, error, refetch } = useReport(reportId);

  if (report) {
    return (
      <PdfDocumentView
        path={report.pdfPath}
        title={joinDetails(report.serialNo, 'Report')}
        fileName={`Maintenance report ${report.serialNo} ${report.submitDate}.pdf`}
      />
    );
  }
  return (
    <Screen>
      <HeaderBar title="Report" />
      {error ? <LoadErrorState error={error} onRetry={refetch} /> : <CardListSkeleton />}
    </Screen>
  );
}

/** Shows a report's queue status until the server has it, and then its PDF. */
export function ReportDetailScreen({
  navigation,
  route,
}: ScreenProps<'ReportDetail'>): ReactElement {
  const { reportId } = route.params;
  const entry = useQueuedReport(reportId, () => navigation.goBack());
  return entry ? <QueuedReport entry={entry} /> : <SubmittedReport reportId={reportId} />;
}
