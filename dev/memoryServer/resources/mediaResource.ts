import type { MemoryResource } from '../types';

export type MediaRecords = Record<never, never>;

export const mediaResource: MemoryResource<MediaRecords> = {
  createRecords: () => ({}),
  handlers: {},
};
