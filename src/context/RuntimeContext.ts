import { createContext, use } from 'react';
import type { PlatformAdapters } from '../platform/platformAdapters';
import type { Runtime } from '../sync/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (runtime === null) throw new Error('useRuntime requires a RuntimeProvider');
  return runtime;
}

export function usePlatform(): PlatformAdapters {
  return useRuntime().platform;
}
