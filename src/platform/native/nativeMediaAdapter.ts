import type { MediaAdapter } from '../mediaAdapter';

export const nativeMediaAdapter: MediaAdapter = {};
