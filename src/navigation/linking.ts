import type { LinkingOptions } from '@react-navigation/native';
import type { Links } from '../platform/links';
import type { ModuleRoute, RootStackParams } from './types';

/** Maps `plenum://<path>` links to `routes`. Home is always below the linked screen. */
export function buildLinkingOptions(
  routes: ModuleRoute[],
  links: Links,
): LinkingOptions<RootStackParams> {
  return {
    prefixes: ['plenum://'],
    getInitialURL: links.getInitialUrl,
    config: {
      initialRouteName: 'Home',
      screens: { Home: '', ...Object.fromEntries(routes.map(({ name, path }) => [name, path])) },
    },
  };
}
