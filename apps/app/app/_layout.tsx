import { Stack } from 'expo-router';
import { AppProviders } from '@/ui';

export default function RootLayout() {
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </AppProviders>
  );
}
