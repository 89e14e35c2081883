import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refreshEverything, refreshLiveData } from '@/lib/api/refresh';
import { SERVER_URL } from '@/lib/api/server-url';
import { watchChanges } from '@/lib/api/trpc';
import { localChannel } from '@/lib/push/local-channel';
import { useConnectionStore } from '@/lib/stores/connection';
import { MINUTE, SECOND } from '@/types/time';
import { useBikes } from './bikes';

// Left alone, NetInfo probes a Google host. Our own calls already show what can be reached.
NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/health`, reachabilityShouldRun: () => false });

function poll(refresh = refreshEverything) {
  void refresh();
  // What could not be fetched or shown stays pending for the next poll.
  localChannel.poll().catch(() => {});
}

/** Keeps everything on screen, and the alerts, up to date while the user is signed in. */
export function useLiveUpdates(token: string) {
  const { data: bikes } = useBikes();
  const troubled = useConnectionStore((state) => state.offline || state.serverFailing);
  const moving = bikes?.some(({ state }) => state === 'riding' || state === 'tampered') ?? false;

  useEffect(() => {
    const slow = setInterval(() => poll(), MINUTE);
    const refresh = troubled ? refreshEverything : refreshLiveData;
    const fast = moving || troubled ? setInterval(() => poll(refresh), 5 * SECOND) : undefined;
    return () => [slow, fast].forEach(clearInterval);
  }, [moving, troubled]);

  useEffect(() => {
    const stopSocket = watchChanges(token, () => poll());
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && poll());
    // It also calls back at once, which is the first poll.
    const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) useConnectionStore.setState({ offline: true });
      else poll();
    });
    return () => {
      stopSocket();
      stopNetwork();
      foreground.remove();
    };
  }, [token]);
}
