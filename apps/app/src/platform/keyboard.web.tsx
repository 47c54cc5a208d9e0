import { useNavigation } from 'expo-router';
import { useLayoutEffect, useRef } from 'react';
import type { GuardedField, Hotkeys, ScannerCatcherProps } from './types';

export const HAS_HOTKEYS = true;

/** Scanners send a key every few milliseconds; no typist keeps this pace for a whole code. */
const SCANNER_GAP_MS = 50;
const SILENCE_MS = 1000;
const SHORTEST_CODE = 6;

/** While the screen is in front and no sheet covers it. */
function useKeyDown(target: Window | Document, listener: (event: KeyboardEvent) => void): void {
  const latest = useRef(listener);
  latest.current = listener;
  const navigation = useNavigation();
  // In the same commit as the screen, so that a quick typist's next key is not lost.
  useLayoutEffect(() => {
    const onKeyDown = (event: Event): void => {
      if (navigation.isFocused() && !document.querySelector('[aria-modal="true"]'))
        latest.current(event as KeyboardEvent);
    };
    target.addEventListener('keydown', onKeyDown, true);
    return () => target.removeEventListener('keydown', onKeyDown, true);
  }, [target, navigation]);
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

interface Burst {
  code: string;
  at: number;
  /** What each field held before its first key. */
  before: Map<HTMLInputElement, string>;
}

function restoreFields({ before }: Burst): void {
  for (const [field, value] of before) {
    if (field.value === value) continue;
    // React sees a change only when it is made through the prototype's setter.
    Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value')?.set?.call(field, value);
    field.dispatchEvent(new Event('input', { bubbles: true }));
    field.select();
  }
}

/** Keys kept from the field that has the focus. They are typed into it once no more follow at a scanner's pace. */
function useHeldKeys(): { hold(event: KeyboardEvent): void; release(): void; drop(): void } {
  const held = useRef<{ text: string; timer?: ReturnType<typeof setTimeout> }>({ text: '' });
  function drop(): string {
    const { text, timer } = held.current;
    clearTimeout(timer);
    held.current = { text: '' };
    return text;
  }
  function release(): void {
    const text = drop();
    // Deprecated, but the only call that types as a key does: at the caret, with an input event and an undo step.
    if (text) document.execCommand('insertText', false, text);
  }
  function hold(event: KeyboardEvent): void {
    event.preventDefault();
    held.current = { text: drop() + event.key, timer: setTimeout(release, SCANNER_GAP_MS) };
  }
  return { hold, release, drop };
}

/** Tells a USB or Bluetooth scanner from a typist by its speed, and takes its code back out of the field that it went into. */
export function ScannerCatcher({ anyLength, holdsDigits, onCode }: ScannerCatcherProps): null {
  const burst = useRef<Burst | null>(null);
  const silence = useRef<ReturnType<typeof setTimeout>>(undefined);
  const held = useHeldKeys();
  function finish(scanned: Burst): void {
    held.drop();
    restoreFields(scanned);
    onCode(scanned.code);
  }
  // On the window, so that it hears a key before the hotkeys do.
  useKeyDown(window, (event) => {
    if (event.key === 'Shift' || event.repeat) return;
    clearTimeout(silence.current);
    const current = burst.current && event.timeStamp - burst.current.at < SCANNER_GAP_MS ? burst.current : null;
    burst.current = null;
    if (!current) held.release();
    if (isCharacter(event)) {
      const before =
        current?.before ?? new Map([...document.querySelectorAll('input')].map((field) => [field, field.value]));
      const next = { code: (current?.code ?? '') + event.key, at: event.timeStamp, before };
      burst.current = next;
      if (holdsDigits && /^\d+$/.test(next.code)) held.hold(event);
      else held.release();
      // Some scanners send no key after the code.
      if ((anyLength ? /^.{4,}$/ : /^\d{8,}$/).test(next.code))
        silence.current = setTimeout(() => finish(next), SILENCE_MS);
    } else if (
      current &&
      (anyLength || current.code.length >= SHORTEST_CODE) &&
      (event.key === 'Enter' || event.key === 'Tab')
    ) {
      event.preventDefault();
      event.stopPropagation();
      finish(current);
    } else {
      held.release();
    }
  });
  return null;
}

/** Here the ScannerCatcher hears the keys that go to any field. */
export function useScanGuard(value: string, onChange: (text: string) => void, _onScan: () => void): GuardedField {
  return { value, onChange };
}
