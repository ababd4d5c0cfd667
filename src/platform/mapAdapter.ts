import type { ComponentType, ReactElement } from 'react';
import type { Position, Region } from '../utils/geography';

export type MapMarker = {
  /** Must change whenever `content` looks different, because a marker is drawn only once. */
  key: string;
  position: Position;
  accessibilityLabel: string;
  content: ReactElement;
  onPress: () => void;
};

export type MapViewProps = {
  /** The map moves to show this region whenever it receives a new object. */
  targetRegion: Region;
  /** The heights that other views cover. `targetRegion` is fitted between them. */
  insets: { top: number; bottom: number };
  userPosition: Position | null;
  /** The radius of the circle around `userPosition`, or null for no circle. */
  radiusKm: number | null;
  markers: MapMarker[];
  onRegionChange: (visibleRegion: Region) => void;
};

export type MapAdapter = {
  /** Fills its parent. Null if this build cannot show a map. */
  MapView: ComponentType<MapViewProps> | null;
};
