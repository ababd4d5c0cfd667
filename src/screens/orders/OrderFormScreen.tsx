import { randomUUID } from 'expo-crypto';
import type { FormikHelpers } from 'formik';
import { type ReactElement, useState } from 'react';
import * as Yup from 'yup';
import { DeviceOverview } from '../../components/devices/DeviceOverview';
import { Card } from '../../components/display/Card';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { Form } from '../../components/forms/Form';
import { FormBody } from '../../components/forms/FormBody';
import { FormTextField } from '../../components/forms/FormTextField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { BottomBar } from '../../components/layout/BottomBar';
import { LargeTitleHeader } from '../../components/layout/LargeTitleHeader';
import { Screen } from '../../components/layout/Screen';
import { ResourceContent } from '../../components/states/ResourceContent';
import { showToast } from '../../components/states/toast';
import { useDeviceSummary } from '../../hooks/devices/useDeviceIndex';
import { useOpenOrder } from '../../hooks/orders/useOrders';
import type { ScreenProps } from '../../navigation/types';
import { hasProblemCode } from '../../services/apiError';
import { buildTextSchema } from '../../utils/textSchema';

const MAX_FAULT_LENGTH = 2000;

const schema = Yup.object({
  fault: buildTextSchema(MAX_FAULT_LENGTH).required('Describe the fault'),
});

type Values = Yup.InferType<typeof schema>;

export function OrderFormScreen({ navigation, route }: ScreenProps<'OrderForm'>): ReactElement {
  const { deviceId, fault = '' } = route.params;
  const device = useDeviceSummary(deviceId);
  const openOrder = useOpenOrder();
  // One id for every attempt, so that a retry after a lost response opens no second order.
  const [orderId] = useState(() => randomUUID());

  async function handleSubmit(
    values: Values,
    { setFieldError }: FormikHelpers<Values>,
  ): Promise<void> {
    try {
      await openOrder.mutateAsync({ ...values, id: orderId, deviceId });
    } catch (error) {
      if (!hasProblemCode(error, 'id_conflict')) throw error;
      return setFieldError(
        'fault',
        'Your earlier attempt opened the order before this change. Find it in Service orders.',
      );
    }
    if (navigation.isFocused()) navigation.replace('OrderDetail', { orderId });
    showToast('Order opened');
  }

  return (
    <Screen>
      <LargeTitleHeader title="New service order" subtitle="Any engineer can start it" />
      <ResourceContent resource={device}>
        {(summary) => (
          <Form initialValues={{ fault }} schema={schema} onSubmit={handleSubmit}>
            <FormBody>
              <Card>
                <DeviceOverview device={summary} />
              </Card>
              <Card>
                <FormTextField
                  name="fault"
                  label="Fault"
                  placeholder="What is wrong, and since when"
                  multiline
                />
              </Card>
            </FormBody>
            <BottomBar>
              <SubmitButton label="Open order" icon="construct" />
            </BottomBar>
            <DiscardGuard />
          </Form>
        )}
      </ResourceContent>
    </Screen>
  );
}
