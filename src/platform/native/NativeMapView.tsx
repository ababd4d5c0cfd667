import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Circle,
  type LatLng,
  Marker,
  type Region as NativeRegion,
} from 'react-native-maps';
import { colors } from '../../theme';
import { mapTheme } from '../../theme/map';
import { METRES_PER_KM, type Position, type Region } from '../../utils/geography';
import type { MapMarker, MapViewProps } from '../mapAdapter';

const MARKER_DRAW_DURATION_MS = 500;
// Android moves the camera when it applies mapPadding, which would cancel a running animation.
const CAMERA_DELAY_MS = 100;

function convertToLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertToNativeRegion(region: Region): NativeRegion {
  return {
    ...convertToLatLng(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lngDelta,
  };
}

function convertFromNativeRegion(region: NativeRegion): Region {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  // Android reports east minus west, which is negative across the antimeridian.
  const lngDelta = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return { lat: latitude, lng: longitude, latDelta: latitudeDelta, lngDelta };
}

/** Android redraws a custom marker continuously until `tracksViewChanges` is false. */
function StaticMarker({ marker }: { marker: MapMarker }): ReactElement {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), MARKER_DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={convertToLatLng(marker.position)}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={!isDrawn}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={() => marker.onPress()}
    >
      {marker.content}
    </Marker>
  );
}

export function NativeMapView({
  targetRegion,
  insets,
  userPosition,
  radiusKm,
  markers,
  onRegionChange,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  // Android ignores camera commands until the map is ready.
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    const region = convertToNativeRegion(targetRegion);
    const timer = setTimeout(() => mapRef.current?.animateToRegion(region), CAMERA_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isReady, targetRegion]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={convertToNativeRegion(targetRegion)}
      mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
      showsUserLocation={userPosition !== null}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      userInterfaceStyle="light"
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => onRegionChange(convertFromNativeRegion(region))}
    >
      {userPosition !== null && radiusKm !== null && (
        <Circle
          center={convertToLatLng(userPosition)}
          radius={radiusKm * METRES_PER_KM}
          strokeColor={colors.primary}
          fillColor={mapTheme.radiusFill}
        />
      )}
      {isReady && markers.map((marker) => <StaticMarker key={marker.key} marker={marker} />)}
    </MapView>
  );
}
