import { useCallback, useEffect, useMemo, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** Follows `value` once it has stayed the same for `pauseMs`, or at once if that is zero. */
export function useSettled<Value>(value: Value, pauseMs: number): Value {
  const [settled, setSettled] = useState(value);
  if (pauseMs === 0 && settled !== value) setSettled(value);
  useEffect(() => {
    if (pauseMs === 0) return;
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled;
}

/** For a list that the server searches: `search` follows `typed` once the typing pauses. */
export function useSearch(): { typed: string; setTyped(text: string): void; search: string } {
  const [typed, setTyped] = useState('');
  return { typed, setTyped, search: useSettled(typed, TYPING_PAUSE_MS) };
}

/** More than any screen shows. */
const FIRST_ROWS = 100;

/**
 * For a list that is searched in the cache: its first rows, and more as it is scrolled, so that a large shop's opens as
 * fast as a small one's. `find` must be memoised. `view` names what was asked for: another starts from the first rows.
 */
export function useFirstRows<Row>(
  find: (limit: number) => Row[],
  view: string,
): { items: Row[]; hasMore: boolean; onEndReached(): void } {
  const [grown, setGrown] = useState({ view, limit: FIRST_ROWS });
  const limit = grown.view === view ? grown.limit : FIRST_ROWS;
  const items = useMemo(() => find(limit), [find, limit]);
  const hasMore = items.length === limit;
  const onEndReached = useCallback(
    () => void (hasMore && setGrown({ view, limit: limit * 2 })),
    [hasMore, view, limit],
  );
  return { items, hasMore, onEndReached };
}
