import { type ReactElement, useLayoutEffect, useMemo, useState } from 'react';
import { HeaderBar } from '../../components/layout/HeaderBar';
import { Screen } from '../../components/layout/Screen';
import { ReportForm } from '../../components/reports/ReportForm';
import { LoadErrorState } from '../../components/states/LoadErrorState';
import { CardListSkeleton } from '../../components/states/Skeleton';
import { ReportFormContext } from '../../hooks/reports/useReportForm';
import { useReportFormSource } from '../../hooks/reports/useReportFormSource';
import type { ScreenProps } from '../../navigation/types';
import { createReportFormStore, type ReportFormSource } from '../../stores/reportFormStore';

type FormParams = ScreenProps<'ReportForm'>['route']['params'];
type LoaderProps = FormParams & { onLoad: (source: ReportFormSource) => void };

function SourceLoader({ deviceId, reportId, onLoad }: LoaderProps): ReactElement {
  const { data: source, error, refetch } = useReportFormSource(deviceId, reportId);
  useLayoutEffect(() => {
    if (source) onLoad(source);
  }, [source, onLoad]);

  return (
    <Screen>
      <HeaderBar title="Report" />
      {error ? <LoadErrorState error={error} onRetry={refetch} /> : <CardListSkeleton />}
    </Screen>
  );
}

/** Reads the source once, so that no later download or failure can replace the open form. */
function FormSession(params: FormParams): ReactElement {
  const [source, setSource] = useState<ReportFormSource>();
  const store = useMemo(() => source && createReportFormStore(source), [source]);

  if (!store) return <SourceLoader {...params} onLoad={setSource} />;
  return (
    <ReportFormContext value={store}>
      <ReportForm />
    </ReportFormContext>
  );
}

export function ReportFormScreen({ route: { params } }: ScreenProps<'ReportForm'>): ReactElement {
  // A link to another device's form changes the params of this screen instead of adding one.
  return <FormSession key={`${params.deviceId}:${params.reportId}`} {...params} />;
}
