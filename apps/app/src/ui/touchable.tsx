import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type PressableStateCallbackType,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { type ColorName, useAppTheme } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** The colour of the content, which tints the hovered and pressed states. */
  ink?: ColorName;
  ref?: Ref<View>;
}

/** Anything that can be pressed: a button by default, with Material's state layer over its own fill. */
export function Touchable({ children, style, ink = 'onSurface', ...rest }: TouchableProps) {
  const { colors } = useAppTheme();
  return (
    <Pressable role="button" {...rest} style={[styles.clip, style]}>
      {({ pressed, hovered }: PressableStateCallbackType & { hovered?: boolean }) => (
        <>
          {children}
          {(pressed || hovered) && (
            <View
              style={[
                StyleSheet.absoluteFill,
                styles.layer,
                { backgroundColor: colors[ink], opacity: pressed ? 0.16 : 0.06 },
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden' }, layer: { pointerEvents: 'none' } });
