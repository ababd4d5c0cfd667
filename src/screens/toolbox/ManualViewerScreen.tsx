import type { ReactElement } from 'react';
import { PdfDocumentView } from '../../components/documents/PdfDocumentView';
import { PdfLoadingState } from '../../components/documents/PdfLoadingState';
import { HeaderBar } from '../../components/layout/HeaderBar';
import { Screen } from '../../components/layout/Screen';
import { ResourceContent } from '../../components/states/ResourceContent';
import { RemovedEntryState } from '../../components/toolbox/RemovedEntryState';
import { useManual } from '../../hooks/toolbox/useManuals';
import type { ScreenProps } from '../../navigation/types';
import { joinDetails } from '../../utils/text';

export function ManualViewerScreen({ route }: ScreenProps<'ManualViewer'>): ReactElement {
  const manual = useManual(route.params.manualId);

  if (manual.data) {
    const title = joinDetails(manual.data.model, manual.data.title);
    return <PdfDocumentView path={manual.data.path} title={title} fileName={title} />;
  }
  return (
    <Screen>
      <HeaderBar title="Manual" staleSince={manual.staleSince} />
      <ResourceContent resource={manual} skeleton={<PdfLoadingState />}>
        {() => <RemovedEntryState title="Manual not found" listRouteName="ManualList" />}
      </ResourceContent>
    </Screen>
  );
}
