import { getInitialURL, openSettings, openURL } from 'expo-linking';
import { Share } from 'react-native';
import type { Links } from '../links';

export const nativeLinks: Links = {
  // canOpenURL is not consulted: it is false for geo: and tel: on Android 11 and later.
  openUrl: async (url) => {
    await openURL(url);
  },
  openSettings,
  getInitialUrl: getInitialURL,
  shareText: async (message) => {
    await Share.share({ message });
  },
};
