import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RootSiblingParent } from 'react-native-root-siblings';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RootErrorBoundary } from './src/components/states/RootErrorBoundary';
import { RuntimeProvider } from './src/context/RuntimeProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { PlatformAdapters } from './src/platform/platformAdapters';

type Props = { platform: PlatformAdapters };

void preventAutoHideAsync();

export function App({ platform }: Props): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <RootSiblingParent>
          <RootErrorBoundary>
            <RuntimeProvider platform={platform}>
              <RootNavigator />
            </RuntimeProvider>
          </RootErrorBoundary>
        </RootSiblingParent>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
