export const startSimulator: (serverUrl: string) => Promise<void> = () => Promise.resolve();
