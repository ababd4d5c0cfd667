import type { ReactElement } from 'react';
import * as Yup from 'yup';
import type { DefectDraft } from '../../hooks/defects/useDefectDraft';
import type { MediaCapture } from '../../hooks/media/useMediaCapture';
import { describeEntryFailure } from '../../sync/operations/registry';
import { joinDetails } from '../../utils/text';
import { buildTextSchema } from '../../utils/textSchema';
import { Button } from '../controls/Button';
import { Banner } from '../display/Banner';
import { Form } from '../forms/Form';
import { FormBody } from '../forms/FormBody';
import { FormTextField } from '../forms/FormTextField';
import { PickerField } from '../forms/PickerField';
import { SubmitButton } from '../forms/SubmitButton';
import { BottomBar } from '../layout/BottomBar';
import { DefectMediaField } from './DefectMediaField';

const MAX_DESCRIPTION_LENGTH = 2000;

const schema = Yup.object({
  description: buildTextSchema(MAX_DESCRIPTION_LENGTH).required('Describe the defect'),
});

type Props = {
  draft: DefectDraft;
  capture: MediaCapture;
  onChangeDevice: () => void;
  onSubmit: () => Promise<void>;
};

export function DefectForm({ draft, capture, onChangeDevice, onSubmit }: Props): ReactElement {
  const { device, description } = draft.content;
  const failureMessage = draft.rejectedEntry ? describeEntryFailure(draft.rejectedEntry) : null;

  return (
    <Form
      initialValues={{ description }}
      schema={schema}
      onChange={(values) => void draft.updateContent(values)}
      onSubmit={onSubmit}
    >
      <FormBody>
        {failureMessage !== null && (
          <Banner
            icon="alert-circle"
            tone="error"
            title="This defect wasn't sent"
            message={failureMessage}
          />
        )}
        {draft.hasWriteError && (
          <Banner
            icon="warning"
            tone="warning"
            title="The draft couldn't be saved"
            message="Free some storage on this phone before you close the app."
          />
        )}
        <PickerField
          name="device"
          label="Device"
          icon="speedometer-outline"
          placeholder="Choose a device"
          valueText={joinDetails(device.serialNo, device.companyName)}
          onPress={onChangeDevice}
        />
        <FormTextField
          name="description"
          label="Description"
          placeholder="What is wrong, and where on the machine"
          hint="The first line becomes the title."
          multiline
        />
        <DefectMediaField kind="photo" draft={draft} capture={capture} />
        <DefectMediaField kind="video" draft={draft} capture={capture} />
      </FormBody>
      <BottomBar>
        {/* A file that is still being stored would miss the submitted defect. */}
        {capture.busySlot === null ? (
          <SubmitButton label="Save defect" icon="checkmark" />
        ) : (
          <Button label="Save defect" icon="checkmark" isDisabled onPress={() => undefined} />
        )}
      </BottomBar>
    </Form>
  );
}
