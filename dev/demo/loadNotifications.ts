import type { DemoContext } from './demoContext';

export const loadNotifications: (context: DemoContext) => Promise<void> = () => Promise.resolve();
