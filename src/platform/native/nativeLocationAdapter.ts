import type { LocationAdapter } from '../locationAdapter';

export const nativeLocationAdapter: LocationAdapter = {};
