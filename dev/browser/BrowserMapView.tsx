import { type PointerEvent, type ReactElement, useEffect, useState, type WheelEvent } from 'react';
import { useWindowDimensions } from 'react-native';
import { Touchable } from '../../src/components/controls/Touchable';
import type { MapMarker, MapViewProps } from '../../src/platform/mapAdapter';
import { mapTheme } from '../../src/theme/map';
import {
  getLongitudeScale,
  KM_PER_DEGREE,
  type Position,
  wrapLongitude,
} from '../../src/utils/geography';
import { DEMO_CENTER } from '../demo/demoCustomers';
import { DistanceRings, type Point, Scenery, UserDot } from './mapLayers';

const WHEEL_ZOOM_BASE = 1.002;

/** An equirectangular plot that can be dragged, and zoomed with the wheel. */
export function BrowserMapView({
  targetRegion,
  insets,
  userPosition,
  radiusKm,
  markers,
  onRegionChange,
}: MapViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const [camera, setCamera] = useState({ targetRegion, region: targetRegion });
  const region = camera.targetRegion === targetRegion ? camera.region : targetRegion;
  const { lat, lng } = region;

  const visibleHeight = Math.max(height - insets.top - insets.bottom, mapTheme.markerSize);
  const lngScale = getLongitudeScale(lat);
  const pixelsPerLat = Math.min(
    visibleHeight / region.latDelta,
    width / (region.lngDelta * lngScale),
  );
  const pixelsPerLng = pixelsPerLat * lngScale;
  const pixelsPerKm = pixelsPerLat / KM_PER_DEGREE;
  const latDelta = visibleHeight / pixelsPerLat;
  const lngDelta = width / pixelsPerLng;

  useEffect(
    () => onRegionChange({ lat, lng, latDelta, lngDelta }),
    [onRegionChange, lat, lng, latDelta, lngDelta],
  );

  function projectPosition(position: Position): Point {
    return {
      x: width / 2 + wrapLongitude(position.lng - lng) * pixelsPerLng,
      y: insets.top + visibleHeight / 2 - (position.lat - lat) * pixelsPerLat,
    };
  }

  function handlePointerMove({ buttons, movementX, movementY }: PointerEvent): void {
    if (buttons === 0) return;
    const center = { lat: lat + movementY / pixelsPerLat, lng: lng - movementX / pixelsPerLng };
    if (Math.abs(center.lat) < 90) setCamera({ targetRegion, region: { ...region, ...center } });
  }

  function handleWheel({ deltaY }: WheelEvent): void {
    const factor = WHEEL_ZOOM_BASE ** deltaY;
    setCamera({
      targetRegion,
      region: { lat, lng, latDelta: latDelta * factor, lngDelta: lngDelta * factor },
    });
  }

  function renderMarker(marker: MapMarker): ReactElement {
    const { x, y } = projectPosition(marker.position);
    const offset = mapTheme.markerSize / 2;
    return (
      <Touchable
        key={marker.key}
        aria-label={marker.accessibilityLabel}
        onPress={marker.onPress}
        style={{ position: 'absolute', left: x - offset, top: y - offset }}
      >
        {marker.content}
      </Touchable>
    );
  }

  return (
    <div
      onPointerMove={handlePointerMove}
      onWheel={handleWheel}
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'clip',
        touchAction: 'none',
        userSelect: 'none',
      }}
    >
      <svg width={width} height={height} aria-hidden>
        <Scenery center={projectPosition(DEMO_CENTER)} pixelsPerKm={pixelsPerKm} />
        {userPosition && radiusKm !== null && (
          <DistanceRings
            center={projectPosition(userPosition)}
            pixelsPerKm={pixelsPerKm}
            radiusKm={radiusKm}
          />
        )}
        {userPosition && <UserDot center={projectPosition(userPosition)} />}
      </svg>
      {markers.map(renderMarker)}
    </div>
  );
}
