export function buildFaultCode(overrides = {}) {
  return {
    code: 'E12',
    title: 'Phase loss',
    cause: 'A supply fuse has blown.',
    remedy: 'Measure the three phases.\nReplace the fuse.',
    ...overrides,
  };
}

export function buildCommonFault(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    symptom: 'Safety valve blows',
    causes: ['Separator element blocked'],
    checks: ['Read the pressure drop.'],
    ...overrides,
  };
}

export function buildManual(overrides = {}) {
  const id = crypto.randomUUID();
  return {
    id,
    model: 'PM-75',
    title: 'Operating manual',
    path: `/manuals/${id}/file`,
    sizeBytes: 2 * 1024 * 1024,
    createdAt: '2026-01-05T08:00:00.000Z',
    ...overrides,
  };
}
