import { useEffect } from 'react';
import { AppProviders } from '@/components/providers/AppProviders';
import { SessionProvider } from '@/components/providers/SessionProvider';
import { currentToken } from '@/lib/auth/session';
import { useSessionStore } from '@/lib/stores/session';
import { Navigation } from './Navigation';
import { SignInScreen } from './public/SignInScreen';
import { SignedInStack } from './SignedInStack';

export function App() {
  const { token } = useSessionStore();
  useEffect(() => {
    currentToken().catch(() => useSessionStore.setState({ token: null }));
  }, []);
  return (
    <AppProviders>
      <Navigation>
        {token === null && <SignInScreen />}
        {token && (
          <SessionProvider token={token}>
            <SignedInStack />
          </SessionProvider>
        )}
      </Navigation>
    </AppProviders>
  );
}
