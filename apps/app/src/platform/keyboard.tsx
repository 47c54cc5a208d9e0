import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { Keyboard, StyleSheet, TextInput } from 'react-native';
import type { Hotkeys, ScannerCatcherProps } from './types';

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

const styles = StyleSheet.create({ unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 } });
