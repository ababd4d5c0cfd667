import { create } from 'zustand';

type ConnectivityState = {
  /** True if the most recent request did not reach the server. */
  isOffline: boolean;
};

export const useConnectivityStore = create<ConnectivityState>(() => ({ isOffline: false }));
