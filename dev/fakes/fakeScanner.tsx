import { View } from 'react-native';
import type { Scanner } from '../../src/platform/scanner';

export type FakeScanner = Scanner & { isPermissionGranted: boolean; feedbackCount: number };

/** A test scans by firing `scan` on the element with the test ID `scanner-preview`. */
export function createFakeScanner(): FakeScanner {
  const scanner: FakeScanner = {
    isPermissionGranted: true,
    feedbackCount: 0,
    hasPermission: async () => scanner.isPermissionGranted,
    requestPermission: async () => scanner.isPermissionGranted,
    Preview: (props) => <View testID="scanner-preview" {...props} />,
    playScanFeedback: () => {
      scanner.feedbackCount += 1;
    },
  };
  return scanner;
}
