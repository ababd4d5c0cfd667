import type { MemoryResource } from '../types';

export type ToolboxRecords = Record<never, never>;

export const toolboxResource: MemoryResource<ToolboxRecords> = {
  createRecords: () => ({}),
  handlers: {},
};
