import { type BusinessEndpoint, type InputOf, type OutputOf, Refused } from '@pos/core';
import { Unreachable } from '@pos/sync';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import useSWR, { type SWRResponse } from 'swr';
import useSWRInfinite from 'swr/infinite';
import { newId } from '@/platform/ids';
import { api } from './session';
import { useShopState, useWorkplace } from './shop';

type Call = <E extends BusinessEndpoint>(endpoint: E, input: InputOf<E>, timeoutMs?: number) => Promise<OutputOf<E>>;

/**
 * Calls the active business's API. A write resolves once the cache shows it, and sending the same one again after
 * a lost reply reuses its id.
 */
export function useCall(): Call {
  const { shop, membership, session } = useWorkplace();
  const unanswered = useRef<{ content: string; key: string } | null>(null);
  const [businessId, userId] = [membership.id, session.user.id];
  return useCallback(
    async (endpoint, input, timeoutMs) => {
      const isWrite = endpoint.method !== 'GET';
      const content = JSON.stringify([endpoint.path, input]);
      if (isWrite && unanswered.current?.content !== content) unanswered.current = { content, key: newId() };
      try {
        const idempotencyKey = isWrite ? unanswered.current?.key : undefined;
        const output = await api.call(endpoint, input, { businessId, userId, idempotencyKey, timeoutMs });
        if (isWrite) {
          unanswered.current = null;
          await shop.pull();
        }
        return output;
      } catch (error) {
        // A pull finds out for the whole app whether the connection or the session is gone.
        if (error instanceof Unreachable || (error instanceof Refused && error.problem.status === 401))
          void shop.pull();
        throw error;
      }
    },
    [shop, businessId, userId],
  );
}

const SWR_OPTIONS = {
  revalidateOnFocus: false,
  revalidateOnReconnect: false,
  shouldRetryOnError: false,
  // A screen opened right after a write must not make do with an answer from just before it.
  dedupingInterval: 0,
};

/** Reads again whenever the business's data changes or the connection returns, while the screen is in front. */
function useLive(refresh: () => unknown, followsChanges = true): void {
  const moment = useShopState(({ version, status }) => (status.online ? followsChanges && version : null));
  const seen = useRef(moment);
  useFocusEffect(
    useCallback(() => {
      if (moment !== null && moment !== seen.current) void refresh();
      seen.current = moment;
    }, [moment, refresh]),
  );
}

/** With `input` null, nothing is asked. With `live` off, it is not read again each time the business changes. */
export function useQuery<E extends BusinessEndpoint>(
  endpoint: E,
  input: InputOf<E> | null,
  { live = true } = {},
): SWRResponse<OutputOf<E>, unknown> {
  const call = useCall();
  const response = useSWR(
    input && ([endpoint.path, input] as const),
    ([, given]) => call(endpoint, given),
    SWR_OPTIONS,
  );
  useLive(response.mutate, live);
  return response;
}

type PageOf<E extends BusinessEndpoint> = OutputOf<E> & { items: unknown[]; next: string | null };

interface Paged<Item> {
  items: Item[];
  isLoading: boolean;
  loadingMore: boolean;
  hasMore: boolean;
  error: unknown;
  loadMore(): void;
  retry(): void;
}

export function usePagedQuery<E extends BusinessEndpoint>(
  endpoint: E,
  input: InputOf<E>,
  { live = true } = {},
): Paged<PageOf<E>['items'][number]> {
  const call = useCall();
  const { data, error, size, setSize, mutate } = useSWRInfinite<PageOf<E>>(
    (_index, previous) => (previous?.next === null ? null : [endpoint.path, { ...input, after: previous?.next }]),
    ([, given]: [string, InputOf<E>]) => call(endpoint, given) as Promise<PageOf<E>>,
    { ...SWR_OPTIONS, keepPreviousData: true, revalidateOnMount: true },
  );
  useLive(mutate, live);
  const pages = data ?? [];
  const hasMore = Boolean(pages[pages.length - 1]?.next);
  return {
    items: pages.flatMap((page) => page.items as PageOf<E>['items'][number][]),
    isLoading: !data && !error,
    loadingMore: hasMore && size > pages.length && !error,
    hasMore,
    error,
    loadMore: () => void (hasMore && setSize(pages.length + 1)),
    retry: () => void mutate(),
  };
}
