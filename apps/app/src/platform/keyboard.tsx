import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { Keyboard, StyleSheet, TextInput } from 'react-native';
import type { GuardedField, Hotkeys, ScannerCatcherProps } from './types';

export const HAS_HOTKEYS = false;

export function useHotkeys(_keys: Hotkeys): void {}

/** A Bluetooth scanner is a keyboard, so an unseen field holds the focus whenever no other does. */
export function ScannerCatcher({ onCode }: ScannerCatcherProps) {
  const input = useRef<TextInput>(null);
  useFocusEffect(
    useCallback(() => {
      input.current?.focus();
      const hidden = Keyboard.addListener('keyboardDidHide', () => input.current?.focus());
      return () => hidden.remove();
    }, []),
  );
  return (
    <TextInput
      ref={input}
      aria-hidden
      autoCapitalize="none"
      autoCorrect={false}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      style={styles.unseen}
      onSubmitEditing={({ nativeEvent }) => {
        input.current?.clear();
        if (nativeEvent.text) onCode(nativeEvent.text);
      }}
    />
  );
}

/** Wider than a scanner needs, since a phone dates a key only when JavaScript gets to it. */
const SCANNER_GAP_MS = 150;
/** Some scanners send no key after the code. */
const LONGEST_TYPED_RUN = 7;

/** A focused field gets the scanner's keys instead of the ScannerCatcher. This takes them back out, by their speed. */
export function useScanGuard(value: string, onChange: (text: string) => void, onScan: () => void): GuardedField {
  const run = useRef({ before: value, keys: 0, at: Number.NEGATIVE_INFINITY });
  const isRunning = (): boolean => Date.now() - run.current.at < SCANNER_GAP_MS;
  function undo(): void {
    onChange(run.current.before);
    onScan();
  }
  return {
    value,
    onChange(text) {
      const { before, keys } = isRunning() ? run.current : { before: value, keys: 0 };
      // Holding the delete key repeats as fast as a scanner types.
      const isDeleting = keys > 0 && keys <= LONGEST_TYPED_RUN && text === value.slice(0, -1);
      run.current = isDeleting ? { before: text, keys: 1, at: Date.now() } : { before, keys: keys + 1, at: Date.now() };
      if (run.current.keys > LONGEST_TYPED_RUN) undo();
      else onChange(text);
    },
    onSubmitEditing: () => void (isRunning() && undo()),
  };
}

const styles = StyleSheet.create({ unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 } });
