import { useEffect, useState } from 'react';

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
