import type { Links } from '../../src/platform/links';

export type FakeLinks = Links & {
  initialUrl: string | null;
  openedUrls: string[];
  sharedTexts: string[];
};

export function createFakeLinks(): FakeLinks {
  const links: FakeLinks = {
    initialUrl: null,
    openedUrls: [],
    sharedTexts: [],
    getInitialUrl: async () => links.initialUrl,
    openUrl: async (url) => void links.openedUrls.push(url),
    openSettings: () => links.openUrl('app-settings:'),
    shareText: async (text) => void links.sharedTexts.push(text),
  };
  return links;
}
