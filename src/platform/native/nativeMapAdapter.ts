import { Platform } from 'react-native';
import type { MapAdapter } from '../mapAdapter';
import { buildSettings } from './buildSettings';
import { NativeMapView } from './NativeMapView';

// Google Maps terminates the app when it is mounted without a key. Apple Maps needs none.
const canShowMap = Platform.OS !== 'android' || buildSettings.hasAndroidMapKey;

export const nativeMapAdapter: MapAdapter = { MapView: canShowMap ? NativeMapView : null };
