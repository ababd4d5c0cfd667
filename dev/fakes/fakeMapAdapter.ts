import type { MapAdapter } from '../../src/platform/mapAdapter';

export type FakeMapAdapter = MapAdapter;

export function createFakeMapAdapter(): FakeMapAdapter {
  return {};
}
