import { type ReactElement, useState } from 'react';
import { Button } from '../../components/controls/Button';
import { FloatingButton } from '../../components/controls/FloatingButton';
import { SearchField } from '../../components/controls/SearchField';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { LargeTitleHeader } from '../../components/layout/LargeTitleHeader';
import { Screen } from '../../components/layout/Screen';
import { QualityFileCard } from '../../components/quality/QualityFileCard';
import { QueueBanner } from '../../components/queue/QueueBanner';
import { ResourceList } from '../../components/states/ResourceList';
import { usePermission } from '../../context/AccountContext';
import { useQualityFiles } from '../../hooks/quality/useQualityFiles';
import { useSearch } from '../../hooks/useSearch';
import type { ScreenProps } from '../../navigation/types';
import type { QualityFileStatus } from '../../types/api';
import { listOptions } from '../../utils/options';
import { QUALITY_FILE_STATUSES } from '../../utils/qualityStages';

const EMPTY_TEXTS: Record<QualityFileStatus, { title: string; message: string }> = {
  in_progress: {
    title: 'No files in progress',
    message: "A file starts when an inspector scans a machine's QR label.",
  },
  complete: {
    title: 'No complete files yet',
    message: 'A file moves here when its three stages are complete.',
  },
};

export function QualityFileListScreen({
  navigation,
}: ScreenProps<'QualityFileList'>): ReactElement {
  const canWrite = usePermission('quality.write');
  const search = useSearch();
  const [status, setStatus] = useState<QualityFileStatus>('in_progress');
  const files = useQualityFiles(status, search.query);
  const handleScan = (): void => navigation.navigate('QualityScan');

  return (
    <Screen>
      <LargeTitleHeader
        title="Quality files"
        subtitle="Factory inspections of each machine"
        staleSince={files.staleSince}
      >
        <QueueBanner />
        <SearchField search={search} placeholder="Serial number or company" />
        {search.query === '' && (
          <SegmentedControl
            accessibilityLabel="File status"
            options={listOptions(QUALITY_FILE_STATUSES)}
            value={status}
            onChange={setStatus}
          />
        )}
      </LargeTitleHeader>
      <ResourceList
        resource={files}
        search={search}
        filterKey={status}
        getKey={(file) => file.qrCode}
        renderItem={(file) => (
          <QualityFileCard
            file={file}
            onPress={() => navigation.navigate('QualityFile', { qrCode: file.qrCode })}
          />
        )}
        emptyState={{
          ...EMPTY_TEXTS[status],
          icon: 'ribbon-outline',
          tone: 'violet',
          actions: canWrite && <Button label="Scan a QR label" icon="scan" onPress={handleScan} />,
        }}
      />
      {canWrite && files.data?.length !== 0 && (
        <FloatingButton icon="scan" accessibilityLabel="Scan a QR label" onPress={handleScan} />
      )}
    </Screen>
  );
}
