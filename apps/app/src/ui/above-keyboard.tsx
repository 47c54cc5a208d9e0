import { KeyboardAvoidingView, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Fills the window and shrinks when the keyboard opens, which Android no longer does for an edge-to-edge app. The room
 * that its content leaves for the home bar goes under the keyboard.
 */
export function AboveKeyboard(props: ViewProps) {
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-useSafeAreaInsets().bottom} {...props} />;
}
