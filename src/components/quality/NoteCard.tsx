import { type ReactElement, useState } from 'react';
import * as Yup from 'yup';
import { useStageActions } from '../../hooks/quality/useStageActions';
import { type NoteDraft, useNoteDraft } from '../../stores/qualityNoteDraftStore';
import type { FileView, StageView } from '../../sync/qualityFileView';
import { colors } from '../../theme';
import { QUALITY_STAGES } from '../../utils/qualityStages';
import { buildTextSchema } from '../../utils/textSchema';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { CardHeader } from '../display/CardHeader';
import { DraftChip } from '../drafts/DraftChip';
import { Form } from '../forms/Form';
import { FormTextField } from '../forms/FormTextField';
import { SubmitButton } from '../forms/SubmitButton';
import { BottomSheet } from '../layout/BottomSheet';

const MAX_NOTE_LENGTH = 4000;

const schema = Yup.object({ note: buildTextSchema(MAX_NOTE_LENGTH) });

type Props = { file: FileView; stage: StageView; isEditable: boolean };

export function NoteCard({ file, stage, isEditable }: Props): ReactElement {
  const { saveNote } = useStageActions(file, stage);
  const { draft, isLoaded, saveDraft } = useNoteDraft(file.qrCode, stage.stage);
  const [isEditing, setIsEditing] = useState(false);
  const hasDraft = draft !== undefined && draft.note !== draft.previousNote;
  const values = hasDraft ? draft : { note: stage.note, previousNote: stage.note };

  async function handleSubmit(edit: NoteDraft): Promise<void> {
    await saveNote(edit);
    setIsEditing(false);
  }

  return (
    <Card>
      <CardHeader title="Note" accessory={hasDraft && <DraftChip />} />
      <AppText variant="bodyLarge" color={values.note ? colors.text : colors.textSecondary}>
        {values.note || 'No note for this stage.'}
      </AppText>
      {isEditable && (
        <Button
          label={values.note ? 'Edit note' : 'Add a note'}
          icon="create-outline"
          variant="secondary"
          isCompact
          isDisabled={!isLoaded}
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && (
        <BottomSheet title={QUALITY_STAGES[stage.stage].title} onClose={() => setIsEditing(false)}>
          <Form
            initialValues={values}
            schema={schema}
            onChange={(edit) => void saveDraft(edit)}
            onSubmit={handleSubmit}
          >
            <FormTextField
              name="note"
              label="Note"
              placeholder="Measurements, rework or anything unusual"
              multiline
              autoFocus
            />
            <SubmitButton label="Save note" icon="checkmark" />
          </Form>
        </BottomSheet>
      )}
    </Card>
  );
}
