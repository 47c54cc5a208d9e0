import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import type { Hotkeys, ScannerCatcherProps } from './types';

export const HAS_HOTKEYS = true;

/** Scanners send a key every few milliseconds; no typist keeps this pace for a whole code. */
const SCANNER_GAP_MS = 50;
const SHORTEST_CODE = 6;

/** While the screen is in front and no sheet covers it. */
function useKeyDown(target: Window | Document, listener: (event: KeyboardEvent) => void): void {
  const latest = useRef(listener);
  latest.current = listener;
  useFocusEffect(
    useCallback(() => {
      const onKeyDown = (event: Event): void => {
        if (!document.querySelector('[aria-modal="true"]')) latest.current(event as KeyboardEvent);
      };
      target.addEventListener('keydown', onKeyDown, true);
      return () => target.removeEventListener('keydown', onKeyDown, true);
    }, [target]),
  );
}

const isCharacter = (event: KeyboardEvent): boolean =>
  event.key?.length === 1 && !event.ctrlKey && !event.metaKey && !event.altKey;

export function useHotkeys(keys: Hotkeys): void {
  useKeyDown(document, (event) => {
    const target = event.target as HTMLElement;
    const action = keys[event.key];
    // Enter belongs to the button that has the focus, if one in view has it.
    const isTaken =
      event.key === 'Enter' && target.matches('[tabindex="0"]:not(input)') && target.offsetParent !== null;
    if (action && !isTaken) {
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat || event.key.startsWith('Arrow')) action();
    } else if (isCharacter(event) && event.key !== ' ' && !target.matches('input, textarea')) {
      keys.typing?.();
    }
  });
}

function restore(field: Element | null, value: string): void {
  if (!(field instanceof HTMLInputElement)) return;
  // React sees a change only when it is made through the prototype's setter.
  Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value')?.set?.call(field, value);
  field.dispatchEvent(new Event('input', { bubbles: true }));
}

/** Tells a USB or Bluetooth scanner from a typist by its speed, and takes its code back out of the focused field. */
export function ScannerCatcher({ onCode }: ScannerCatcherProps): null {
  const burst = useRef({ code: '', at: 0, before: '' });
  // On the window, so that it hears a key before the hotkeys do.
  useKeyDown(window, (event) => {
    const { code, at, before } = burst.current;
    const continues = event.timeStamp - at < SCANNER_GAP_MS;
    if (isCharacter(event)) {
      const field = event.target instanceof HTMLInputElement ? event.target.value : '';
      burst.current = continues
        ? { code: code + event.key, at: event.timeStamp, before }
        : { code: event.key, at: event.timeStamp, before: field };
    } else if (event.key === 'Enter' && continues && code.length >= SHORTEST_CODE) {
      event.preventDefault();
      event.stopPropagation();
      burst.current = { code: '', at: 0, before: '' };
      restore(document.activeElement, before);
      onCode(code);
    }
  });
  return null;
}
