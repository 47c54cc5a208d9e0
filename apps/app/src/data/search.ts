import { useCallback, useEffect, useMemo, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** For a list that the server searches: `search` follows `typed` once the typing pauses. */
export function useSearch(): { typed: string; setTyped(text: string): void; search: string } {
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return { typed, setTyped, search };
}

/** More than any screen shows. */
const FIRST_ROWS = 72;

/**
 * For a list that is searched in the cache: its first rows, and more as it is scrolled, so that a large shop's opens as
 * fast as a small one's. `find` must be memoised. `view` names what was asked for: another starts from the first rows.
 */
export function useFirstRows<Row>(
  find: (limit: number) => Row[],
  view: string,
): { items: Row[]; onEndReached(): void } {
  const [grown, setGrown] = useState({ view, limit: FIRST_ROWS });
  const limit = grown.view === view ? grown.limit : FIRST_ROWS;
  const items = useMemo(() => find(limit), [find, limit]);
  const hasMore = items.length === limit;
  const onEndReached = useCallback(
    () => void (hasMore && setGrown({ view, limit: limit * 2 })),
    [hasMore, view, limit],
  );
  return { items, onEndReached };
}
