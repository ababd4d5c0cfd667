import { focusManager } from '@tanstack/react-query';
import { useConnectivityStore } from '../stores/connectivityStore';

const PROBE_INTERVAL_MS = 15_000;

/**
 * Detects the end of a server restart or a captive portal, which raises no network event. After a
 * failed request, `probeServer` runs at each interval until it reaches the server; `listener` is
 * then called. Returns the unsubscribe function.
 */
export function onServerRecovery(
  probeServer: () => Promise<void>,
  listener: () => void,
): () => void {
  let hasRequestFailed = false;

  async function checkRecovery(): Promise<void> {
    if (!hasRequestFailed || !focusManager.isFocused()) return;
    await probeServer();
    if (useConnectivityStore.getState().isOffline) return;

    hasRequestFailed = false;
    listener();
  }

  const timer = setInterval(() => void checkRecovery(), PROBE_INTERVAL_MS);
  const unsubscribe = useConnectivityStore.subscribe(({ isOffline }) => {
    if (isOffline) hasRequestFailed = true;
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
