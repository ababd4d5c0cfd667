import { showToast } from '../components/states/toast';
import { usePlatform } from '../context/RuntimeContext';
import { buildDirectionsUrl, buildPhoneUrl, type Destination } from '../utils/links';

type LinkActions = {
  dialPhone: (phone: string) => void;
  openDirections: (destination: Destination) => void;
};

/** Hands a phone number or a destination to the phone's own apps. */
export function useOpenLink(): LinkActions {
  const { links } = usePlatform();

  function openUrl(url: string, failureMessage: string): void {
    links.openUrl(url).catch(() => showToast(failureMessage));
  }

  return {
    dialPhone: (phone) => openUrl(buildPhoneUrl(phone), "This device can't make calls."),
    openDirections: (destination) =>
      openUrl(buildDirectionsUrl(destination), 'Install a maps app to get directions.'),
  };
}
