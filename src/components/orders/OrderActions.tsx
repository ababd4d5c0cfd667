import { type ReactElement, useState } from 'react';
import { useStartOrder } from '../../hooks/orders/useOrders';
import { hasStatus } from '../../services/apiError';
import type { ServiceOrder } from '../../types/api';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { BottomBar } from '../layout/BottomBar';
import { ConfirmSheet } from '../layout/ConfirmSheet';
import { showToast } from '../states/toast';
import { CloseOrderSheet } from './CloseOrderSheet';

type Props = {
  order: ServiceOrder;
  /** Reloads the order after another user changed it first. */
  onConflict: () => Promise<unknown>;
};

export function OrderActions({ order, onConflict }: Props): ReactElement {
  const startOrder = useStartOrder(order.id);
  const [openSheet, setOpenSheet] = useState<'start' | 'close' | null>(null);
  const isOpen = order.status === 'open';

  async function handleStart(): Promise<void> {
    try {
      await startOrder.mutateAsync();
    } catch (error) {
      if (!hasStatus(error, 409)) throw error;
      await onConflict();
      showToast('A colleague has already taken this order.');
    }
  }

  return (
    <>
      {order.status !== 'closed' && (
        <BottomBar>
          <ButtonRow>
            <Button
              label="Close order"
              variant={isOpen ? 'secondary' : 'primary'}
              onPress={() => setOpenSheet('close')}
            />
            {isOpen && <Button label="Start work" onPress={() => setOpenSheet('start')} />}
          </ButtonRow>
        </BottomBar>
      )}
      {openSheet === 'start' && (
        <ConfirmSheet
          title={`Start ${order.orderNo}?`}
          message="You become its engineer, and your colleagues see it as in progress."
          confirmLabel="Start now"
          onConfirm={handleStart}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'close' && (
        <CloseOrderSheet order={order} onConflict={onConflict} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
