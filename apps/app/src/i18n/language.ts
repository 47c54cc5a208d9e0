import { create } from 'zustand';
import { onChangeInOtherTab, preferences } from '@/platform/preferences';

export type Language = 'es' | 'en';

const PREFERENCE_KEY = 'language';

const stored = (): { language: Language } => ({ language: preferences.get(PREFERENCE_KEY) === 'en' ? 'en' : 'es' });

const useLanguageStore = create(stored);
onChangeInOtherTab(PREFERENCE_KEY, () => useLanguageStore.setState(stored()));

export function useLanguage(): Language {
  return useLanguageStore((state) => state.language);
}

export function currentLanguage(): Language {
  return useLanguageStore.getState().language;
}

export function setLanguage(language: Language): void {
  useLanguageStore.setState({ language });
  preferences.set(PREFERENCE_KEY, language);
}
