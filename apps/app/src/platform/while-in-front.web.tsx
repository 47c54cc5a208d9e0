import { useIsFocused } from 'expo-router';
import { Activity, type ReactNode } from 'react';

/** Pauses what measures itself while another screen covers this one, where everything would measure zero. */
export function WhileInFront({ children }: { children: ReactNode }): ReactNode {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
