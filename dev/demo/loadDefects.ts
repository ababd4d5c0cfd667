import type { DemoContext } from './demoContext';

export const loadDefects: (context: DemoContext) => Promise<void> = () => Promise.resolve();
