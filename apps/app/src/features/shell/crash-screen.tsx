import type { ErrorBoundaryProps } from 'expo-router';
import { errorText } from '@/i18n';
import { AppProviders, ErrorState } from '@/ui';

/** In place of a blank page. The queue and the cart are stored, so trying again loses nothing. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <AppProviders>
      <ErrorState message={errorText(error)} onRetry={retry} />
    </AppProviders>
  );
}
