import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

export function usePageTitle(title: string, language: string): void {
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · Mostrador`;
      document.documentElement.lang = language;
    }, [title, language]),
  );
}

/** Has the browser ask before the tab is closed or reloaded. */
export function useUnloadWarning(isActive: boolean): void {
  useEffect(() => {
    if (!isActive) return;
    const warn = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [isActive]);
}
