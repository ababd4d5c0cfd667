import type { MapAdapter } from '../../src/platform/mapAdapter';

export const browserMapAdapter: MapAdapter = {};
