import { useEffect } from 'react';
import { AppProviders } from '@/components/providers/AppProviders';
import { SignedInProvider } from '@/components/providers/SignedInProvider';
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
          <SignedInProvider token={token}>
            <SignedInStack />
          </SignedInProvider>
        )}
      </Navigation>
    </AppProviders>
  );
}
