import type { BusinessEndpoint, InputOf, OutputOf } from '@pos/core';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import useSWR, { type SWRResponse } from 'swr';
import { useShopState } from '@/data';
import { useLongCall } from '../spreadsheets';

/** A report rests this many times as long as it took, so that an open one takes little of a busy server. */
const REST = 5;

/** A query that may take long. It follows the business's changes while in front, one reading at a time. */
export function useReport<E extends BusinessEndpoint>(
  endpoint: E,
  input: InputOf<E> | null,
): SWRResponse<OutputOf<E>, unknown> {
  const call = useLongCall();
  const version = useShopState(({ version, status }) => (status.online ? version : null));
  const last = useRef({ version, restsUntil: 0 });
  const response = useSWR(
    input && (['report', endpoint.path, input] as const),
    ([, , given]) => {
      const started = Date.now();
      last.current.version = version;
      return call(endpoint, given).finally(() => {
        last.current.restsUntil = Date.now() + REST * (Date.now() - started);
      });
    },
    { revalidateOnFocus: false, revalidateOnReconnect: false, shouldRetryOnError: false, dedupingInterval: 0 },
  );
  const { isValidating, mutate } = response;
  useFocusEffect(
    useCallback(() => {
      if (version === null) last.current.version = null;
      if (isValidating || version === last.current.version) return;
      const timer = setTimeout(() => void mutate(), Math.max(0, last.current.restsUntil - Date.now()));
      return () => clearTimeout(timer);
    }, [version, isValidating, mutate]),
  );
  return response;
}
