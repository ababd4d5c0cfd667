import type { ReactElement } from 'react';
import { Banner } from '../../components/display/Banner';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { Form } from '../../components/forms/Form';
import { FormBody } from '../../components/forms/FormBody';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { BottomBar } from '../../components/layout/BottomBar';
import { LargeTitleHeader } from '../../components/layout/LargeTitleHeader';
import { Screen } from '../../components/layout/Screen';
import { RegistrationFields } from '../../components/quality/RegistrationFields';
import {
  buildQualityDevice,
  buildRegistrationSchema,
  getSeries,
  type RegistrationValues,
} from '../../components/quality/registrationValues';
import { useCreateQualityFile } from '../../hooks/quality/useCreateQualityFile';
import { useKnownDevices } from '../../hooks/quality/useKnownDevices';
import { useQueueEntries } from '../../hooks/queue/useQueue';
import type { ScreenProps } from '../../navigation/types';
import { describeEntryFailure } from '../../sync/operations/registry';

export function QualityRegistrationScreen({
  navigation,
  route,
}: ScreenProps<'QualityRegistration'>): ReactElement {
  const { qrCode = '', serialNo = '' } = route.params ?? {};
  const knownDevices = useKnownDevices();
  const registerDevice = useCreateQualityFile({ isRegistration: true });
  const entry = useQueueEntries('createQualityFile').find(
    ({ payload }) => payload.qrCode === qrCode,
  );
  const failureMessage = entry ? describeEntryFailure(entry) : null;
  const initialValues: RegistrationValues = {
    qrCode,
    serialNo: entry?.payload.serialNo ?? serialNo,
    model: entry?.payload.model ?? '',
    series: entry ? getSeries(entry.payload) : '',
  };

  async function handleSubmit(values: RegistrationValues): Promise<void> {
    const device = buildQualityDevice(values, knownDevices);
    await registerDevice(device);
    navigation.popTo('QualityFile', { qrCode: device.qrCode });
  }

  return (
    <Screen>
      <LargeTitleHeader
        title="Register machine"
        subtitle="Adds it to the fleet and starts its quality file"
      />
      <Form
        initialValues={initialValues}
        schema={buildRegistrationSchema(knownDevices)}
        onSubmit={handleSubmit}
      >
        <FormBody>
          {failureMessage !== null && (
            <Banner icon="alert-circle" tone="error" title={failureMessage} />
          )}
          <RegistrationFields isScanned={qrCode !== ''} />
        </FormBody>
        <BottomBar>
          <SubmitButton label="Register and start file" icon="checkmark" />
        </BottomBar>
        <DiscardGuard />
      </Form>
    </Screen>
  );
}
