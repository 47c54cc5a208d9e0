import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { refreshSession } from '@/data';
import { keepAppOnDevice } from '@/platform/installation';
import { AppProviders } from '@/ui';

export default function RootLayout() {
  useEffect(() => {
    keepAppOnDevice();
    void refreshSession();
  }, []);
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </AppProviders>
  );
}

export { CrashScreen as ErrorBoundary } from '@/features/shell';
