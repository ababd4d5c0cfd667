export function buildNotification(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    userId: crypto.randomUUID(),
    category: 'system',
    title: 'Planned downtime',
    body: 'The server restarts on Sunday.',
    targetRoute: null,
    read: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
