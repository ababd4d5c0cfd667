import type { DeviceFilter } from '../../types/api';
import type { MessageStateProps } from '../states/MessageState';

export const NO_DEVICES_STATE: MessageStateProps = {
  icon: 'speedometer-outline',
  title: 'No devices yet',
  message: 'Compressors appear here once the factory or your administrator registers them.',
};

export const EMPTY_FILTER_STATES: Record<DeviceFilter, MessageStateProps> = {
  online: {
    icon: 'cloud-offline-outline',
    tone: 'neutral',
    title: 'No devices online',
    message: 'No compressor has sent a reading in the last 2 minutes.',
  },
  offline: {
    icon: 'radio-outline',
    tone: 'success',
    title: 'No devices offline',
    message: 'A compressor appears here after 2 minutes without a reading.',
  },
  service_due: {
    icon: 'shield-checkmark-outline',
    tone: 'success',
    title: 'No service due',
    message: 'No compressor needs maintenance in the next 14 days.',
  },
};
