import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { View } from 'react-native';
import { type ColorName, useAppTheme } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: its glyph stays out of the accessible name of the control around it. */
export const Icon = memo(function Icon({ name, size = 24, color = 'onSurfaceVariant' }: IconProps) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialCommunityIcons name={name} size={size} color={colors[color]} style={{ lineHeight: size }} />
    </View>
  );
});
