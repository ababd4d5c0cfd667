import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from '../../context/RuntimeContext';

/** Asks for the camera once, and checks again on return from Settings. Null while undecided. */
export function useCameraPermission(): boolean | null {
  const { scanner } = usePlatform();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    void scanner.requestPermission().then(setIsGranted);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void scanner.hasPermission().then(setIsGranted);
    });
    return () => subscription.remove();
  }, [scanner]);

  return isGranted;
}
