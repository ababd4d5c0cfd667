import type { Links } from '../../src/platform/links';

export const browserLinks: Links = {
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  openSettings: async () => window.alert('On a phone, this opens the system settings.'),
  getInitialUrl: async () => window.location.href,
  shareText: (text) => navigator.clipboard.writeText(text),
};
