import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';
import { nativeMapAdapter } from '../../src/platform/native/nativeMapAdapter';
import { NativeMapView } from '../../src/platform/native/NativeMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('../../src/platform/native/buildSettings', () => ({
  buildSettings: { hasAndroidMapKey: false },
}));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: (props) => <View testID="marker" {...props} />,
    Circle: (props) => <View testID="circle" {...props} />,
  };
});

const position = { lat: 31, lng: 120 };

function renderMap() {
  const marker = { key: 'a', position, content: <View />, onPress: jest.fn() };
  const onRegionChange = jest.fn();
  render(
    <NativeMapView
      targetRegion={{ ...position, latDelta: 1, lngDelta: 2 }}
      insets={{ top: 100, bottom: 300 }}
      userPosition={position}
      radiusKm={5}
      markers={[marker]}
      onRegionChange={onRegionChange}
    />,
  );
  return { marker, onRegionChange };
}

function renderReadyMap() {
  const handlers = renderMap();
  fireEvent(screen.getByTestId('map'), 'mapReady');
  return handlers;
}

function runTimers() {
  act(() => jest.runOnlyPendingTimers());
}

jest.useFakeTimers();
beforeEach(() => mockAnimateToRegion.mockClear());

it('offers a map without a Google key on iOS only', () => {
  expect(nativeMapAdapter.MapView).toBe(Platform.OS === 'ios' ? NativeMapView : null);
});

it('sends no padding or camera command before the map is ready', () => {
  renderMap();

  runTimers();

  expect(screen.getByTestId('map').props.mapPadding).toBeUndefined();
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

it('moves to the target region once the map is ready', () => {
  renderReadyMap();

  runTimers();

  expect(mockAnimateToRegion).toHaveBeenCalledWith({
    latitude: 31,
    longitude: 120,
    latitudeDelta: 1,
    longitudeDelta: 2,
  });
});

it('draws the radius in metres', () => {
  renderReadyMap();

  expect(screen.getByTestId('circle').props.radius).toBe(5000);
});

it('stops tracking a marker once it is drawn', () => {
  renderReadyMap();
  expect(screen.getByTestId('marker').props.tracksViewChanges).toBe(true);

  runTimers();

  expect(screen.getByTestId('marker').props.tracksViewChanges).toBe(false);
});

it('reports a press on a marker', () => {
  const { marker } = renderReadyMap();

  fireEvent.press(screen.getByTestId('marker'));

  expect(marker.onPress).toHaveBeenCalledTimes(1);
});

it('reports a positive width across the antimeridian', () => {
  const { onRegionChange } = renderReadyMap();
  const region = { latitude: 0, longitude: 180, latitudeDelta: 1, longitudeDelta: -358 };

  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region);

  expect(onRegionChange).toHaveBeenCalledWith({ lat: 0, lng: 180, latDelta: 1, lngDelta: 2 });
});
