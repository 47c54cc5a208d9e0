import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { lightTheme } from './theme';

export function Logo({ size = 40 }: { size?: number }) {
  const { primary, background } = lightTheme.colors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="8 8 48 48">
        <Rect x={8} y={8} width={48} height={48} rx={4} fill={primary} />
        <Path d="M20 16h24v32l-4-3-4 3-4-3-4 3-4-3-4 3z" fill={background} />
        <Path d="M24 22h16v2H24zM24 27h11v2H24zM31 35h9v4h-9z" fill={primary} />
      </Svg>
    </View>
  );
}
