import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { getErrorMessage } from '../api/error-message';
import { useServices } from '../platform/services-context';
import { useAuth } from '../session/hooks';
import { SessionProvider } from '../session/session-provider';
import { FailureState } from '../ui/empty-state';
import { Screen } from '../ui/screen';
import { UiProviders } from '../ui/ui-providers';

function RootStack(): ReactElement | null {
  const { splashScreen } = useServices();
  const auth = useAuth();
  const isLoading = auth.status === 'loading';
  useEffect(() => {
    if (!isLoading) void splashScreen.hide();
  }, [isLoading, splashScreen]);

  if (isLoading) return null;
  if (auth.status === 'failed') {
    return (
      <Screen>
        <FailureState
          title="Your jobs could not be opened"
          message={getErrorMessage(auth.error)}
          onRetry={auth.retry}
        />
      </Screen>
    );
  }
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={auth.status === 'signed_in'}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={auth.status === 'signed_out'}>
        <Stack.Screen name="(signed-out)" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout(): ReactElement {
  return (
    <SessionProvider>
      <UiProviders>
        <RootStack />
      </UiProviders>
    </SessionProvider>
  );
}
