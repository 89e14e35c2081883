import Constants from 'expo-constants';
import { Platform } from 'react-native';

function findServer(): string {
  if (Platform.OS === 'web') return window.location.origin;
  const { extra, hostUri = 'localhost' } = Constants.expoConfig ?? {};
  // In development, the machine that serves the bundle is taken to run the server too.
  return extra?.apiUrl ?? `http://${hostUri.replace(/:\d+$/, '')}:3000`;
}

export const SERVER_URL = findServer();
