export function buildMedia(overrides = {}) {
  return {
    path: `/media/${crypto.randomUUID()}`,
    kind: 'photo',
    durationSeconds: null,
    ...overrides,
  };
}

export function buildDefect(device, overrides = {}) {
  return {
    id: crypto.randomUUID(),
    deviceId: device.id,
    serialNo: device.serialNo,
    model: device.model,
    companyName: device.companyName,
    authorId: crypto.randomUUID(),
    authorName: 'Tomás Reyes',
    description: 'Cooler fins clogged',
    media: [],
    status: 'uploaded',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

/** Returns different photos that are all named `image.jpg`. */
export function buildCapturedPhotos(photoCount) {
  return Array.from({ length: photoCount }, () => ({
    uri: `file:///cache/${crypto.randomUUID()}/image.jpg`,
    kind: 'photo',
    durationSeconds: null,
  }));
}
