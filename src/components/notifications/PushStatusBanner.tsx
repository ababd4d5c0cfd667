import type { ReactElement } from 'react';
import { usePlatform } from '../../context/RuntimeContext';
import { usePushRegistration } from '../../hooks/notifications/usePush';
import { Banner } from '../display/Banner';

/** Says why nothing is delivered while the app is closed. Renders nothing if delivery works. */
export function PushStatusBanner(): ReactElement | null {
  const { links } = usePlatform();
  const registration = usePushRegistration();

  if (registration.isError) {
    return (
      <Banner
        icon="notifications-off"
        tone="warning"
        title="Couldn't turn on phone notifications"
        message="New ones still appear here. Tap to try again."
        onPress={() => void registration.refetch()}
      />
    );
  }
  if (!registration.data || registration.data.isPermissionGranted) return null;
  return (
    <Banner
      icon="notifications-off"
      tone="warning"
      title="Phone notifications are off"
      message="Open settings to get alerts while Plenum is closed. They still appear here."
      onPress={() => void links.openSettings()}
    />
  );
}
