import type { ReactElement } from 'react';
import {
  buildCommissioning,
  commissioningSchema,
  type CommissioningValues,
  getInitialValues,
} from '../../components/commissioning/commissioningValues';
import { OptionField } from '../../components/commissioning/OptionField';
import { PositionFields } from '../../components/commissioning/PositionFields';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { Form } from '../../components/forms/Form';
import { FormBody } from '../../components/forms/FormBody';
import { FormDateField } from '../../components/forms/FormDateField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { BottomBar } from '../../components/layout/BottomBar';
import { LargeTitleHeader } from '../../components/layout/LargeTitleHeader';
import { Screen } from '../../components/layout/Screen';
import { ResourceContent } from '../../components/states/ResourceContent';
import { showToast } from '../../components/states/toast';
import { useCurrentUser } from '../../context/AccountContext';
import { useCommissionDevice } from '../../hooks/commissioning/useCommissioning';
import { useDevice } from '../../hooks/devices/useDevices';
import type { ScreenProps } from '../../navigation/types';
import { joinDetails } from '../../utils/text';

export function CommissioningScreen({
  navigation,
  route,
}: ScreenProps<'Commissioning'>): ReactElement {
  const { deviceId } = route.params;
  const user = useCurrentUser();
  const device = useDevice(deviceId);
  const commissionDevice = useCommissionDevice(deviceId);

  async function handleSubmit(values: CommissioningValues): Promise<void> {
    const { serialNo } = await commissionDevice(buildCommissioning(values));
    if (navigation.isFocused()) navigation.goBack();
    showToast(`${serialNo} is commissioned`);
  }

  return (
    <Screen>
      <LargeTitleHeader
        title="Commissioning"
        subtitle={device.data && joinDetails(device.data.serialNo, device.data.model)}
        staleSince={device.staleSince}
      />
      <ResourceContent resource={device}>
        {(data) => (
          <Form
            initialValues={getInitialValues(data, user)}
            schema={commissioningSchema}
            onSubmit={handleSubmit}
          >
            <FormBody>
              <OptionField name="customer" label="Customer" kind="customers" />
              <PositionFields />
              <OptionField
                name="engineer"
                label="Responsible engineer"
                kind="engineers"
                hint="Gets its alerts. Without one, every engineer does."
                isOptional
              />
              <FormDateField
                name="inspectionDueAt"
                label="Inspection due"
                hint="An alert is raised 30 days before."
                isOptional
              />
            </FormBody>
            <BottomBar>
              <SubmitButton label="Save commissioning" icon="checkmark" />
            </BottomBar>
            <DiscardGuard />
          </Form>
        )}
      </ResourceContent>
    </Screen>
  );
}
