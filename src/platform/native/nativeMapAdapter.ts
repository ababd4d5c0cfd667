import type { MapAdapter } from '../mapAdapter';

export const nativeMapAdapter: MapAdapter = {};
