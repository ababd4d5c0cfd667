import type { DemoContext } from './demoContext';

export const loadTelemetry: (context: DemoContext) => Promise<void> = () => Promise.resolve();
