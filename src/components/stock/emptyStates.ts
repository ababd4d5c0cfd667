import type { MessageStateProps } from '../states/MessageState';

export const NO_STOCK_STATE: MessageStateProps = {
  icon: 'cube-outline',
  title: 'No stock loaded yet',
  message: 'Quantities appear here once your administrator loads them.',
};
