import { useFocusEffect } from 'expo-router';
import { type RefObject, useCallback, useEffect } from 'react';
import type { TextInputProps, View } from 'react-native';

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

/** The router cannot hold back the browser's own back button; the Navigation API can, where the browser has it. */
export function useBrowserBackGuard(isActive: boolean, mayLeave: () => Promise<boolean>): void {
  useFocusEffect(
    useCallback(() => {
      if (!isActive) return;
      const ask = async (event: NavigateEvent) => {
        if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
        event.preventDefault();
        const { key } = event.destination;
        if (await mayLeave()) window.navigation.traverseTo(key);
      };
      window.navigation?.addEventListener('navigate', ask);
      return () => window.navigation?.removeEventListener('navigate', ask);
    }, [isActive, mayLeave]),
  );
}

/** Scrolls to something that appears or grows under the focused field. */
export function useKeptInView(view: RefObject<View | null>, size: number): void {
  useEffect(() => {
    if (size > 0) (view.current as unknown as HTMLElement | null)?.scrollIntoView({ block: 'nearest' });
  }, [view, size]);
}

/** react-native-web's own selects on a timer, which swallows a key that arrives with the focus. */
export const SELECTS_ON_FOCUS: TextInputProps = {
  onFocus: (event) => (event.target as unknown as HTMLInputElement).select(),
};
