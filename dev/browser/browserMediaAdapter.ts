import type { MediaAdapter } from '../../src/platform/mediaAdapter';

export const browserMediaAdapter: MediaAdapter = {};
