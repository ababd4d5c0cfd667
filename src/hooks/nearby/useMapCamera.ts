import { useState } from 'react';
import type { Region } from '../../utils/geography';

const WORLD_REGION: Region = { lat: 20, lng: 0, latDelta: 120, lngDelta: 180 };

type MapCamera = { targetRegion: Region; showRegion: (region: Region) => void };

/** Follows `defaultRegion` whenever its values change, and stays in place while it is null. */
export function useMapCamera(defaultRegion: Region | null): MapCamera {
  const regionKey = JSON.stringify(defaultRegion);
  const [appliedRegionKey, setAppliedRegionKey] = useState(regionKey);
  const [targetRegion, setTargetRegion] = useState(defaultRegion ?? WORLD_REGION);

  if (regionKey !== appliedRegionKey) {
    setAppliedRegionKey(regionKey);
    if (defaultRegion) setTargetRegion(defaultRegion);
  }
  // A copy, so that the map returns to a region from which the user has panned away.
  return { targetRegion, showRegion: (region) => setTargetRegion({ ...region }) };
}
