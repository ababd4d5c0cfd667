import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';
import { usePermission } from '../../context/AccountContext';
import type { MediaCapture } from '../../hooks/media/useMediaCapture';
import { buildCaptureRequest } from '../../hooks/quality/useQualityCapture';
import { useStageActions } from '../../hooks/quality/useStageActions';
import type { FileView, StageView } from '../../sync/qualityFileView';
import { spacing } from '../../theme';
import { ScrollBody } from '../layout/ScrollBody';
import { ComponentCard } from './ComponentCard';
import { NoteCard } from './NoteCard';
import { OpenStageBar } from './OpenStageBar';
import { StageBanner } from './StageBanner';

type Props = {
  file: FileView;
  stage: StageView;
  capture: MediaCapture;
  /** Shown above the components. */
  notices: ReactNode;
  onRefresh: () => Promise<unknown>;
};

export function StageChecklist({ file, stage, capture, notices, onRefresh }: Props): ReactElement {
  const isEditable = usePermission('quality.write') && stage.status === 'open';
  const { removePhoto } = useStageActions(file, stage);
  const [isValidated, setIsValidated] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const cardOffsetsRef = useRef(new Map<string, number>());

  function revealComponent(component: string): void {
    scrollViewRef.current?.scrollTo({
      y: (cardOffsetsRef.current.get(component) ?? 0) - spacing.sm,
    });
  }

  function handleBlocked(component: string): void {
    setIsValidated(true);
    revealComponent(component);
  }

  function handleTakePhoto(component: string): void {
    revealComponent(component);
    capture.openCamera(buildCaptureRequest(stage.stage, component));
  }

  function renderComponent(component: string): ReactElement {
    const request = buildCaptureRequest(stage.stage, component);
    return (
      <View
        key={component}
        onLayout={({ nativeEvent }) => cardOffsetsRef.current.set(component, nativeEvent.layout.y)}
      >
        <ComponentCard
          component={component}
          photos={stage.photos.filter((photo) => photo.component === component)}
          isBusy={capture.busySlot === request.slot}
          isValidated={isValidated}
          onAdd={isEditable ? () => capture.openSourceSheet(request) : undefined}
          onRemove={isEditable ? ({ photoId }) => removePhoto(photoId) : undefined}
        />
      </View>
    );
  }

  return (
    <>
      <ScrollBody ref={scrollViewRef} onRefresh={onRefresh}>
        {notices}
        <StageBanner stage={stage} />
        {stage.components.map(renderComponent)}
        <NoteCard file={file} stage={stage} isEditable={isEditable} />
      </ScrollBody>
      {isEditable && (
        <OpenStageBar
          file={file}
          stage={stage}
          isSavingPhoto={capture.busySlot !== null}
          onTakePhoto={handleTakePhoto}
          onBlocked={handleBlocked}
        />
      )}
    </>
  );
}
