import type { ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import type { Device } from '../../types/api';
import { formatAge, formatShortDateTime } from '../../utils/dates';
import { Banner } from '../display/Banner';

type Props = {
  connection: Pick<Device, 'online' | 'lastSeenAt'> | undefined;
  isPhoneOffline: boolean;
};

/** Says why the readings are not live. Renders nothing while they are. */
export function ConnectionBanner({ connection, isPhoneOffline }: Props): ReactElement | null {
  const now = useNow();
  const lastSeenAt = connection?.lastSeenAt;

  if (isPhoneOffline) {
    const message = lastSeenAt
      ? `These readings are from ${formatShortDateTime(lastSeenAt)}. They update when you reconnect.`
      : 'Live readings appear when you reconnect.';
    return (
      <Banner icon="cloud-offline" tone="inverse" title="Your phone is offline" message={message} />
    );
  }
  if (!connection || connection.online) return null;
  if (!lastSeenAt) {
    return (
      <Banner
        icon="remove-circle"
        tone="neutral"
        title="This compressor has never connected"
        message="Readings appear once its gateway starts sending."
      />
    );
  }
  return (
    <Banner
      icon="cloud-offline"
      tone="neutral"
      title="This compressor is offline"
      message={`Last seen ${formatShortDateTime(lastSeenAt)}, ${formatAge(lastSeenAt, now)}`}
    />
  );
}
