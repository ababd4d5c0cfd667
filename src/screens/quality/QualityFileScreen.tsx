import type { ReactElement } from 'react';
import { LargeTitleHeader } from '../../components/layout/LargeTitleHeader';
import { Screen } from '../../components/layout/Screen';
import { FileCreation } from '../../components/quality/FileCreation';
import { QualityFileContent } from '../../components/quality/QualityFileContent';
import { LoadErrorState } from '../../components/states/LoadErrorState';
import { MessageState } from '../../components/states/MessageState';
import { CardListSkeleton } from '../../components/states/Skeleton';
import { usePermission } from '../../context/AccountContext';
import { useQualityFile } from '../../hooks/quality/useQualityFiles';
import type { ScreenProps } from '../../navigation/types';
import { hasStatus } from '../../services/apiError';

export function QualityFileScreen({ navigation, route }: ScreenProps<'QualityFile'>): ReactElement {
  const { qrCode, stage: selectedStage } = route.params;
  const canWrite = usePermission('quality.write');
  const file = useQualityFile(qrCode);

  function renderMissingFile(): ReactElement {
    if (file.error === null) return <CardListSkeleton />;
    if (canWrite) return <FileCreation qrCode={qrCode} />;
    if (!hasStatus(file.error, 404))
      return <LoadErrorState error={file.error} onRetry={file.refetch} />;
    return (
      <MessageState
        icon="ribbon-outline"
        tone="violet"
        title="No quality file"
        message="No factory inspector has started a file for this machine."
        onRefresh={file.refetch}
      />
    );
  }

  if (file.data === undefined) {
    return (
      <Screen>
        <LargeTitleHeader title="Quality file" />
        {renderMissingFile()}
      </Screen>
    );
  }
  return (
    <Screen>
      <QualityFileContent
        key={qrCode}
        file={file.data}
        resource={file}
        selectedStage={selectedStage}
        onSelectStage={(stage) => navigation.setParams({ stage })}
      />
    </Screen>
  );
}
