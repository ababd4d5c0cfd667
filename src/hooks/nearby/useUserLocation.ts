import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from '../../context/RuntimeContext';
import type { Position } from '../../utils/geography';

export type LocationFailure = 'denied' | 'unavailable';

/** Both are null while the phone is still locating. */
type LocationState = { position: Position | null; failure: LocationFailure | null };

const LOCATING_STATE: LocationState = { position: null, failure: null };

/** Asks for the position once, and updates it whenever the app returns to the foreground. */
export function useUserLocation(): LocationState & { updatePosition: () => void } {
  const { location } = usePlatform();
  const [state, setState] = useState(LOCATING_STATE);

  const locateUser = useCallback(
    async (isPermissionGranted: boolean): Promise<void> => {
      if (!isPermissionGranted) return setState({ position: null, failure: 'denied' });

      // A new fix is slow indoors, so a recent one is shown first.
      const recentFix = await location.getRecentFix();
      setState(({ position }) => ({ position: position ?? recentFix, failure: null }));

      const currentFix = await location.getCurrentFix();
      setState((previous) => {
        const position = currentFix ?? previous.position;
        return { position, failure: position ? null : 'unavailable' };
      });
    },
    [location],
  );
  const updatePosition = useCallback(
    () => void location.hasPermission().then(locateUser),
    [location, locateUser],
  );

  useEffect(() => {
    void location.requestPermission().then(locateUser);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') updatePosition();
    });
    return () => subscription.remove();
  }, [location, locateUser, updatePosition]);

  return { ...state, updatePosition };
}
