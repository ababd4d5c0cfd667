import type { LinkingOptions } from '@react-navigation/native';
import type { Links } from '../platform/links';
import type { ModuleRoute, RootStackParams } from './types';

/** Returns the launch link on the first call only, so that a later sign-in starts on Home. */
export function createLaunchUrlReader(links: Links): Links['getInitialUrl'] {
  let isConsumed = false;
  return async () => {
    if (isConsumed) return null;
    const url = await links.getInitialUrl();
    isConsumed = true;
    return url;
  };
}

/** Maps `plenum://<path>` links to `routes`. Home is always below the linked screen. */
export function buildLinkingOptions(
  routes: ModuleRoute[],
  readLaunchUrl: Links['getInitialUrl'],
): LinkingOptions<RootStackParams> {
  return {
    prefixes: ['plenum://'],
    getInitialURL: readLaunchUrl,
    config: {
      initialRouteName: 'Home',
      screens: { Home: '', ...Object.fromEntries(routes.map(({ name, path }) => [name, path])) },
    },
  };
}
