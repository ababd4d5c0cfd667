import type { FormikHelpers } from 'formik';
import type { ReactElement } from 'react';
import * as Yup from 'yup';
import { useCloseOrder } from '../../hooks/orders/useOrders';
import { hasProblemCode } from '../../services/apiError';
import { useOrderClosureDraftStore } from '../../stores/orderClosureDraftStore';
import type { OrderClosure, ServiceOrder } from '../../types/api';
import { buildTextSchema } from '../../utils/textSchema';
import { Form } from '../forms/Form';
import { FormTextField } from '../forms/FormTextField';
import { SubmitButton } from '../forms/SubmitButton';
import { BottomSheet } from '../layout/BottomSheet';
import { showToast } from '../states/toast';

const MAX_NOTE_LENGTH = 2000;

const schema = Yup.object({
  note: buildTextSchema(MAX_NOTE_LENGTH).required('Write what was done'),
});

type Props = { order: ServiceOrder; onConflict: () => unknown; onClose: () => void };

export function CloseOrderSheet({ order, onConflict, onClose }: Props): ReactElement {
  const closeOrder = useCloseOrder(order.id);
  const { drafts, saveDraft, deleteDraft } = useOrderClosureDraftStore();
  const draft = drafts.find(({ id }) => id === order.id);

  async function handleSubmit(
    closure: OrderClosure,
    { setFieldError }: FormikHelpers<OrderClosure>,
  ): Promise<void> {
    try {
      await closeOrder.mutateAsync(closure);
    } catch (error) {
      if (!hasProblemCode(error, 'order_already_closed')) throw error;
      onConflict();
      return setFieldError('note', "This order was already closed, so this note wasn't added.");
    }
    await deleteDraft(order.id);
    onClose();
    showToast('Order closed');
  }

  return (
    <BottomSheet title={`Close ${order.orderNo}`} onClose={onClose}>
      <Form
        initialValues={draft?.content ?? { note: '' }}
        schema={schema}
        onChange={(values) => void saveDraft(order.id, values)}
        onSubmit={handleSubmit}
      >
        <FormTextField
          name="note"
          label="Work done"
          placeholder="The cause, the repair and any parts used"
          hint="A closed order can't be changed or reopened."
          multiline
        />
        <SubmitButton label="Save and close order" icon="checkmark" />
      </Form>
    </BottomSheet>
  );
}
