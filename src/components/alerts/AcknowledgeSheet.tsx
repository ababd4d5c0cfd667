import type { ReactElement } from 'react';
import * as Yup from 'yup';
import { useAcknowledgeAlert } from '../../hooks/alerts/useAlerts';
import { useAlertTitle } from '../../hooks/alerts/useAlertTitle';
import { useAcknowledgementDraftStore } from '../../stores/acknowledgementDraftStore';
import type { AlertItem } from '../../utils/alertAcknowledgements';
import { describeAlertCause } from '../../utils/alertCause';
import { ALERT_TYPES } from '../../utils/alertTypes';
import { joinDetails } from '../../utils/text';
import { buildTextSchema } from '../../utils/textSchema';
import { CardHeader } from '../display/CardHeader';
import { Form } from '../forms/Form';
import { FormTextField } from '../forms/FormTextField';
import { SubmitButton } from '../forms/SubmitButton';
import { BottomSheet } from '../layout/BottomSheet';
import { showToast } from '../states/toast';

const MAX_NOTE_LENGTH = 1000;

const schema = Yup.object({ note: buildTextSchema(MAX_NOTE_LENGTH) });

type Props = { alert: AlertItem; onClose: () => void };

export function AcknowledgeSheet({ alert, onClose }: Props): ReactElement {
  const acknowledgeAlert = useAcknowledgeAlert();
  const title = useAlertTitle(alert);
  const { drafts, saveDraft, deleteDraft } = useAcknowledgementDraftStore();
  const draft = drafts.find(({ id }) => id === alert.id);
  const { icon, tone } = ALERT_TYPES[alert.type];

  async function handleSubmit({ note }: { note: string }): Promise<void> {
    await acknowledgeAlert(alert, note.trim());
    await deleteDraft(alert.id);
    onClose();
    showToast('Acknowledgement saved');
  }

  return (
    <BottomSheet title="Acknowledge alert" onClose={onClose}>
      <CardHeader
        icon={icon}
        tone={tone}
        title={title}
        subtitle={joinDetails(alert.serialNo, describeAlertCause(alert))}
      />
      <Form
        initialValues={draft?.content ?? { note: alert.queueEntry?.payload.note ?? '' }}
        schema={schema}
        onChange={(values) => void saveDraft(alert.id, values)}
        onSubmit={handleSubmit}
      >
        <FormTextField
          name="note"
          label="Note"
          placeholder="What you found, or what happens next"
          multiline
        />
        <SubmitButton label="Acknowledge" icon="checkmark" />
      </Form>
    </BottomSheet>
  );
}
