import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { MapAdapter, MapViewProps } from '../../src/platform/mapAdapter';

export type FakeMapAdapter = MapAdapter;

/** Each marker is a button, and the element with the test ID `map` holds the other props. */
function FakeMapView({ markers, ...mapProps }: MapViewProps): ReactElement {
  return (
    <View testID="map" {...mapProps}>
      {markers.map(({ key, accessibilityLabel, content, onPress }) => (
        <Pressable key={key} role="button" aria-label={accessibilityLabel} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}

export function createFakeMapAdapter(): FakeMapAdapter {
  return { MapView: FakeMapView };
}
