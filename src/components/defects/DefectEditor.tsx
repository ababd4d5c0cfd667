import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useDefectDraft } from '../../hooks/defects/useDefectDraft';
import type { InitialDefectDraft } from '../../hooks/defects/useInitialDefectDraft';
import { useMediaCapture } from '../../hooks/media/useMediaCapture';
import type { RootNavigation } from '../../navigation/types';
import { colors } from '../../theme';
import { type DefectDevice, isDefectBlank, pickDefectDevice } from '../../utils/defects';
import { IconButton } from '../controls/IconButton';
import { DevicePicker } from '../devices/DevicePicker';
import { DraftSavedLabel } from '../drafts/DraftSavedLabel';
import { ConfirmSheet } from '../layout/ConfirmSheet';
import { HeaderBar } from '../layout/HeaderBar';
import { Screen } from '../layout/Screen';
import { MediaCaptureSheet } from '../media/MediaCaptureSheet';
import { showToast } from '../states/toast';
import { DefectForm } from './DefectForm';

type Props = { initialDraft: InitialDefectDraft };

/** The full screen on which a new or rejected defect is edited. */
export function DefectEditor({ initialDraft }: Props): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const draft = useDefectDraft(initialDraft);
  const capture = useMediaCapture({ recordKey: draft.id, onCapture: draft.addAttachment });
  const [isChangingDevice, setIsChangingDevice] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isCorrection = draft.rejectedEntry !== undefined;
  const title = isCorrection ? 'Edit defect' : 'New defect';

  usePreventRemove(isChangingDevice, () => setIsChangingDevice(false));

  function handleSelectDevice(device: DefectDevice): void {
    void draft.updateContent({ device: pickDefectDevice(device) });
    setIsChangingDevice(false);
  }

  async function handleSubmit(): Promise<void> {
    await draft.submitDraft();
    if (isCorrection) navigation.goBack();
    else navigation.popTo('DefectList', undefined, { merge: true });
    showToast('Defect saved');
  }

  async function handleDiscard(): Promise<void> {
    await draft.discardDraft();
    navigation.goBack();
  }

  if (isChangingDevice) return <DevicePicker purpose={title} onSelect={handleSelectDevice} />;

  const draftActions = (
    <>
      {!draft.hasWriteError && <DraftSavedLabel />}
      <IconButton
        icon="trash-outline"
        accessibilityLabel="Discard draft"
        color={colors.textSecondary}
        onPress={() => setIsConfirmingDiscard(true)}
      />
    </>
  );

  return (
    <Screen>
      <HeaderBar
        title={title}
        actions={!isCorrection && !isDefectBlank(draft.content) && draftActions}
      />
      <DefectForm
        draft={draft}
        capture={capture}
        onChangeDevice={() => setIsChangingDevice(true)}
        onSubmit={handleSubmit}
      />
      <MediaCaptureSheet capture={capture} />
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard this draft?"
          message="Its description, photos and video will be deleted from Plenum."
          confirmLabel="Discard"
          isDestructive
          onConfirm={handleDiscard}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}
