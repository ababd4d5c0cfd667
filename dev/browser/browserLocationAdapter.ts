import type { LocationAdapter } from '../../src/platform/locationAdapter';

export const browserLocationAdapter: LocationAdapter = {};
