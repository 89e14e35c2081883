import { create } from 'zustand';

export const useConnectionStore = create(() => ({
  noNetwork: false,
  /** The last call timed out or got no answer. */
  unreachable: false,
  /** The server answered the last query with an error of its own. */
  serverFailing: false,
}));

export const useOffline = () =>
  useConnectionStore(({ noNetwork, unreachable }) => noNetwork || unreachable);
