import { type ReactElement, useState } from 'react';
import { usePermission } from '../../context/AccountContext';
import { useQualityCapture } from '../../hooks/quality/useQualityCapture';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { Resource } from '../../hooks/useResource';
import { isRejection } from '../../services/apiError';
import type { FileView } from '../../sync/qualityFileView';
import type { QualityStageName } from '../../types/api';
import { describeStageProgress, QUALITY_STAGES } from '../../utils/qualityStages';
import { joinDetails } from '../../utils/text';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Banner } from '../display/Banner';
import { LargeTitleHeader } from '../layout/LargeTitleHeader';
import { MediaCaptureSheet } from '../media/MediaCaptureSheet';
import { QueueEntryCard } from '../queue/QueueEntryCard';
import { CompleteStageBar } from './CompleteStageBar';
import { FileStatusChip } from './FileStatusChip';
import { StageChecklist } from './StageChecklist';

type Props = {
  file: FileView;
  resource: Resource<unknown> & { isDownloaded: boolean };
  /** If undefined, the stage that was the first open one when the file appeared. */
  selectedStage: QualityStageName | undefined;
  onSelectStage: (stage: QualityStageName) => void;
};

export function QualityFileContent({
  file,
  resource,
  selectedStage,
  onSelectStage,
}: Props): ReactElement {
  const canWrite = usePermission('quality.write');
  const isNarrowScreen = useIsNarrowScreen();
  const capture = useQualityCapture(file);
  const [initialIndex] = useState(
    Math.max(
      file.stages.findIndex(({ status }) => status === 'open'),
      0,
    ),
  );
  const stage =
    file.stages.find((candidate) => candidate.stage === selectedStage) ?? file.stages[initialIndex];
  const rejectedEntry = file.entries.find(({ rejection }) => rejection);
  const isLocalOnly =
    !resource.isDownloaded && resource.error !== null && !isRejection(resource.error);

  // Three counts do not fit on one line of a narrow screen.
  const stageOptions = file.stages.map((option) => ({
    value: option.stage,
    label:
      isNarrowScreen && option !== stage
        ? QUALITY_STAGES[option.stage].label
        : describeStageProgress(option),
  }));

  const notices = (
    <>
      {rejectedEntry && <QueueEntryCard entry={rejectedEntry} />}
      {isLocalOnly && (
        <Banner
          icon="cloud-offline"
          tone="inverse"
          title="Saved on this phone"
          message="When you're back online, your work is sent and joins anything that others have added."
        />
      )}
    </>
  );

  return (
    <>
      <LargeTitleHeader
        title="Quality file"
        subtitle={joinDetails(file.serialNo, file.model, !canWrite && 'Read-only')}
        staleSince={resource.staleSince}
        actions={<FileStatusChip file={file} />}
      >
        <SegmentedControl
          accessibilityLabel="Stage"
          options={stageOptions}
          value={stage?.stage}
          onChange={onSelectStage}
        />
      </LargeTitleHeader>
      {stage && (
        <StageChecklist
          key={stage.stage}
          file={file}
          stage={stage}
          capture={capture}
          notices={notices}
          onRefresh={resource.refetch}
        />
      )}
      {canWrite && stage?.status === 'complete' && (
        <CompleteStageBar file={file} stage={stage} onSelectStage={onSelectStage} />
      )}
      <MediaCaptureSheet capture={capture} />
    </>
  );
}
