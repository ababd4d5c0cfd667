import type { ReactElement } from 'react';
import type { DefectDraft } from '../../hooks/defects/useDefectDraft';
import type { MediaCapture } from '../../hooks/media/useMediaCapture';
import { colors } from '../../theme';
import type { MediaKind } from '../../types/api';
import { MAX_DEFECT_MEDIA_COUNTS } from '../../utils/defects';
import { AppText } from '../display/AppText';
import { Field } from '../forms/Field';
import { PhotoSlots } from '../media/PhotoSlots';

const FIELD_TEXTS = {
  photo: { label: 'Photos', emptyHint: 'An overview and a close-up work best.' },
  video: { label: 'Video', emptyHint: 'Up to 60 seconds. Useful for a noise or a vibration.' },
};

type Props = { kind: MediaKind; draft: DefectDraft; capture: MediaCapture };

export function DefectMediaField({ kind, draft, capture }: Props): ReactElement {
  const { label, emptyHint } = FIELD_TEXTS[kind];
  const attachments = draft.content.attachments.filter((attachment) => attachment.kind === kind);
  const remainingCount = MAX_DEFECT_MEDIA_COUNTS[kind] - attachments.length;

  function handleAdd(): void {
    // Stores a still blank draft too, so that an interrupted capture has a record to return to.
    void draft.updateContent({});
    capture.openSourceSheet({ kind, slot: kind, maxCount: remainingCount });
  }

  return (
    <Field
      name={kind}
      label={label}
      hint={attachments.length > 0 ? 'Tap to view or remove.' : emptyHint}
      labelAccessory={
        <AppText variant="caption" color={colors.textSecondary}>
          {`${attachments.length} of ${MAX_DEFECT_MEDIA_COUNTS[kind]}`}
        </AppText>
      }
    >
      <PhotoSlots
        subject={draft.content.device.serialNo}
        kind={kind}
        items={attachments}
        isBusy={capture.busySlot === kind}
        onAdd={remainingCount > 0 ? handleAdd : undefined}
        onRemove={draft.removeAttachment}
      />
    </Field>
  );
}
