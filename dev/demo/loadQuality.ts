import type { DemoContext } from './demoContext';

export const loadQuality: (context: DemoContext) => Promise<void> = () => Promise.resolve();
