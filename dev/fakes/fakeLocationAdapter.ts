import type { LocationAdapter } from '../../src/platform/locationAdapter';

export type FakeLocationAdapter = LocationAdapter;

export function createFakeLocationAdapter(): FakeLocationAdapter {
  return {};
}
