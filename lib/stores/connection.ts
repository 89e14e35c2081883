import { create } from 'zustand';

export const useConnectionStore = create(() => ({
  /** The network is gone or a call got no answer, and no call has been answered since. */
  offline: false,
  /** The server answered the last query with an error of its own. */
  serverFailing: false,
}));

export const useOffline = () => useConnectionStore(({ offline }) => offline);
