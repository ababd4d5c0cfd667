export const mediaSizes = {
  thumbnail: { small: 56, regular: 64 },
  gridSkeleton: 224,
  recordButton: 76,
  recordSymbol: 58,
  stopSymbol: 30,
  recordRing: 4,
} as const;

export const mediaAspectRatios = { regular: 4 / 3, wide: 16 / 10 } as const;
