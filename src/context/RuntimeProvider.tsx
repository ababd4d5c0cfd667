import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import type { PlatformAdapters } from '../platform/platformAdapters';
import { createRuntime } from '../sync/runtime';
import { fontAssets } from '../theme/fonts';
import { RuntimeContext } from './RuntimeContext';

type Props = { platform: PlatformAdapters; children: ReactNode };

/** Starts the runtime, and keeps the splash screen up until the fonts and session are loaded. */
export function RuntimeProvider({ platform, children }: Props): ReactElement | null {
  const [runtime] = useState(() => createRuntime(platform));
  const [isReady, setIsReady] = useState(false);
  const [startupError, setStartupError] = useState<Error | null>(null);

  useEffect(() => {
    const stopRuntime = runtime.start();
    Promise.all([loadFonts(fontAssets), runtime.sessionManager.restoreSession()])
      .then(() => setIsReady(true), setStartupError)
      .finally(hideSplashScreen);
    return stopRuntime;
  }, [runtime]);

  if (startupError) throw startupError;
  if (!isReady) return null;

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
