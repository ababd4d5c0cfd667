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
  const isBlocked = nextComponent !== undefined && blockedPhotoCount === stage.photos.length;
  const offersNextPhoto = nextComponent !== undefined && !isBlocked;

  function handleComplete(): void {
    if (nextComponent === undefined) return completion.mutate();
    setBlockedPhotoCount(stage.photos.length);
    onBlocked(nextComponent);
  }

  return (
    <BottomBar>
      <ErrorBanner error={completion.error} />
      {isBlocked && (
        <FieldMessage tone="error" message={`Add a photo of: ${missingComponents.join(', ')}`} />
      )}
      <Button
        label="Complete stage"
        variant={offersNextPhoto ? 'secondary' : 'primary'}
        isCompact={offersNextPhoto}
        isBusy={completion.isPending}
        isDisabled={isSavingPhoto}
        onPress={handleComplete}
      />
      {offersNextPhoto && (
        <Button
          label={`Next: ${nextComponent}`}
          icon="camera"
          isBusy={isSavingPhoto}
          onPress={() => onTakePhoto(nextComponent)}
        />
      )}
    </BottomBar>
  );
}
