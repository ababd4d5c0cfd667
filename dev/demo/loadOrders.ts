import type { DemoContext } from './demoContext';

export const loadOrders: (context: DemoContext) => Promise<void> = () => Promise.resolve();
