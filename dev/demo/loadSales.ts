import type { DemoContext } from './demoContext';

export const loadSales: (context: DemoContext) => Promise<void> = () => Promise.resolve();
