import type { BusinessEndpoint, InputOf, OutputOf } from '@pos/core';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import useSWR, { type SWRResponse } from 'swr';
import { useLongCall } from '../spreadsheets';

const READING_OPTIONS = { revalidateOnFocus: false, shouldRetryOnError: false, dedupingInterval: 0 };

/** A query that goes through a whole period. It is read again on coming back to the screen, and not after every sale. */
export function useReading<E extends BusinessEndpoint>(
  endpoint: E,
  input: InputOf<E> | null,
): SWRResponse<OutputOf<E>, unknown> {
  const call = useLongCall();
  const response = useSWR(
    input && ([endpoint.path, input] as const),
    ([, given]) => call(endpoint, given),
    READING_OPTIONS,
  );
  const refresh = useRef(response.mutate);
  refresh.current = response.mutate;
  const wasLeft = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (wasLeft.current) void refresh.current();
      return () => {
        wasLeft.current = true;
      };
    }, []),
  );
  return response;
}
