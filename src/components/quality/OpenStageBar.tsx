import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useStageActions } from '../../hooks/quality/useStageActions';
import type { FileView, StageView } from '../../sync/qualityFileView';
import { listMissingComponents } from '../../utils/qualityStages';
import { Button } from '../controls/Button';
import { FieldMessage } from '../forms/FieldMessage';
import { BottomBar } from '../layout/BottomBar';
import { ErrorBanner } from '../states/ErrorBanner';

type Props = {
  file: FileView;
  stage: StageView;
  isSavingPhoto: boolean;
  onTakePhoto: (component: string) => void;
  onBlocked: (firstMissingComponent: string) => void;
};

/** Offers the next component that lacks a photo, and completes the stage once none does. */
export function OpenStageBar({
  file,
  stage,
  isSavingPhoto,
  onTakePhoto,
  onBlocked,
}: Props): ReactElement {
  const completion = useMutation({ mutationFn: useStageActions(file, stage).completeStage });
  // The list of missing components gives way to the next component after another photo.
  const [blockedPhotoCount, setBlockedPhotoCount] = useState<number | null>(null);
  const missingComponents = listMissingComponents(stage);
  const [nextComponent] = missingComponents;

  function handleComplete(): void {
    if (nextComponent === undefined) return completion.mutate();
    setBlockedPhotoCount(stage.photos.length);
    onBlocked(nextComponent);
  }

  function renderNextStep(): ReactElement | null {
    if (nextComponent === undefined) return null;
    if (blockedPhotoCount === stage.photos.length) {
      return (
        <FieldMessage tone="error" message={`Add a photo of: ${missingComponents.join(', ')}`} />
      );
    }
    return (
      <Button
        label={`Next: ${nextComponent}`}
        icon="camera"
        variant="secondary"
        isCompact
        isBusy={isSavingPhoto}
        onPress={() => onTakePhoto(nextComponent)}
      />
    );
  }

  return (
    <BottomBar>
      <ErrorBanner error={completion.error} />
      {renderNextStep()}
      <Button
        label="Complete stage"
        isBusy={completion.isPending}
        isDisabled={isSavingPhoto}
        onPress={handleComplete}
      />
    </BottomBar>
  );
}
