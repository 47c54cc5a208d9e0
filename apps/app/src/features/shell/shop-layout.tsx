import { type Shop, StoreFailed } from '@pos/sync';
import { Redirect } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { SWRConfig } from 'swr';
import {
  openShopOnDevice,
  ownerKey,
  refreshSession,
  useSessionStore,
  useShop,
  useShopState,
  type Workplace,
  WorkplaceContext,
} from '@/data';
import { errorText, useText } from '@/i18n';
import { shellText } from '@/i18n/shell';
import { connection } from '@/platform/connection';
import { ErrorState, LoadingState } from '@/ui';
import { ShopFrame } from './shop-frame';

/** A cache of its own, so that nothing of one person or business shows in another's screens. */
const FRESH_QUERIES = { provider: () => new Map() };

function WhenReady() {
  const t = useText(shellText);
  const shop = useShop();
  const isReady = useShopState(({ status }) => status.ready);
  const isOnline = useShopState(({ status }) => status.online);
  const storeFailed = useShopState(({ status }) => status.storeFailed);
  const access = useShopState(({ status }) => status.access);
  useEffect(() => connection.onNetworkChange(() => void shop.pull()), [shop]);
  useEffect(() => {
    if (access !== 'ok') void refreshSession();
  }, [access]);

  if (isReady) return <ShopFrame />;
  if (isOnline && !storeFailed) return <LoadingState label={t.firstSync} />;
  return (
    <ErrorState
      message={storeFailed ? errorText(new StoreFailed(null)) : t.firstSyncFailed}
      onRetry={() => void shop.pull()}
    />
  );
}

function OpenedShop({ session, membership }: Omit<Workplace, 'shop'>) {
  const [shop, setShop] = useState<Shop | null>(null);
  const [failure, setFailure] = useState<StoreFailed | null>(null);
  const { id, name } = session.user;
  useEffect(() => {
    if (failure) return;
    const opening = openShopOnDevice(membership.id, { id, name });
    opening.then(setShop, (error: unknown) => setFailure(new StoreFailed(error)));
    return () =>
      void opening.then(
        (opened) => opened.stop(),
        () => {},
      );
  }, [membership.id, id, name, failure]);
  const workplace = useMemo(() => shop && { shop, session, membership }, [shop, session, membership]);

  if (failure) return <ErrorState message={errorText(failure)} onRetry={() => setFailure(null)} />;
  if (!workplace) return <LoadingState />;
  return (
    <WorkplaceContext value={workplace}>
      <SWRConfig value={FRESH_QUERIES}>
        <WhenReady />
      </SWRConfig>
    </WorkplaceContext>
  );
}

/** Shows its screens once there is a session, a business and that business's data. */
export function ShopLayout() {
  const { session, businessId, isKnown } = useSessionStore();
  if (!session) return isKnown ? <Redirect href="/sign-in" /> : <LoadingState />;
  const membership = session.businesses.find(({ id }) => id === businessId);
  if (!membership) return <Redirect href="/businesses" />;
  return <OpenedShop key={ownerKey(membership.id, session.user.id)} session={session} membership={membership} />;
}
