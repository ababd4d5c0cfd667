import type { OrderStatus } from '../../types/api';
import type { Presentation } from '../../types/presentation';

export const ORDER_STATUSES: Record<OrderStatus, Presentation> = {
  open: { label: 'Open', icon: 'radio-button-on', tone: 'warning' },
  in_progress: { label: 'In progress', icon: 'play-circle', tone: 'info' },
  closed: { label: 'Closed', icon: 'checkmark-circle', tone: 'success' },
};
