import type { DemoContext } from './demoContext';

export const loadToolbox: (context: DemoContext) => Promise<void> = () => Promise.resolve();
