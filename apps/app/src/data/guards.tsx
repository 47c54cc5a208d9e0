import type { Permission } from '@pos/core';
import { router } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { commonText, errorText, useText } from '@/i18n';
import { shellText } from '@/i18n/shell';
import { EmptyState, ErrorState, LoadingState, Notice, Screen } from '@/ui';
import { useCan, useIsOnline, useShopState } from './shop';

/** How long the back office stays readable from the cache with no server. The till is never locked by it. */
const CACHE_READABLE_MS = 12 * 3_600_000;

function Closed({ title, message }: { title: string; message: string }) {
  const common = useText(commonText);
  return (
    <Screen title={title} back="/">
      <EmptyState
        icon="lock-outline"
        title={message}
        action={{ label: common.goHome, onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}

/** A screen for those who have the permission. */
export function guarded(permission: Permission, Page: ComponentType): ComponentType {
  return function Guarded() {
    const t = useText(shellText);
    return useCan(permission) ? <Page /> : <Closed title={t.noAccess} message={t.noAccessHelp} />;
  };
}

/** As `guarded`, and locked once the server has been out of reach for too long. */
export function backOffice(permission: Permission, Page: ComponentType): ComponentType {
  return guarded(permission, function BackOffice() {
    const t = useText(shellText);
    const isStale = useShopState(
      ({ status }) => !status.online && Date.now() - (status.lastContactAt ?? 0) > CACHE_READABLE_MS,
    );
    return isStale ? <Closed title={t.offline} message={t.tooLongOffline} /> : <Page />;
  });
}

/** For the foot of a back-office form: why it could not be saved, or cannot be now. */
export function useSaveNotice(error: string | null): ReactNode {
  const t = useText(shellText);
  const isOnline = useIsOnline();
  if (error) return <Notice tone="error" message={error} />;
  return isOnline ? null : <Notice tone="warning" icon="cloud-off-outline" message={t.readOnly} />;
}

/** What stands in for data that has not arrived. */
export function Pending({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return error ? <ErrorState message={errorText(error)} onRetry={onRetry} /> : <LoadingState />;
}

export function NotFound() {
  const common = useText(commonText);
  return <Closed title={common.notFoundTitle} message={common.notFound} />;
}
