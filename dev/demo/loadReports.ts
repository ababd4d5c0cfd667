import type { DemoContext } from './demoContext';

export const loadReports: (context: DemoContext) => Promise<void> = () => Promise.resolve();
