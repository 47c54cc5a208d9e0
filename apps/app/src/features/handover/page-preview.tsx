import { logoUri } from '@pos/core';
import { type Page, PRINT_FONTS, type Shape } from '@pos/receipts';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Image, Path, Rect, Text } from 'react-native-svg';
import { sizes, useAppTheme } from '@/ui';

/** Screen pixels to a point, so that a roll is about as wide as a phone. */
const ZOOM = 1.5;

function Drawn({ shape }: { shape: Shape }) {
  if (shape.kind === 'image') {
    return <Image x={shape.x} y={shape.y} width={shape.width} height={shape.height} href={logoUri(shape.image)} />;
  }
  const { x, y, color } = shape;
  switch (shape.kind) {
    case 'text':
      return (
        <Text
          x={x}
          y={y}
          fill={color}
          fontFamily={PRINT_FONTS}
          fontSize={shape.size}
          fontWeight={shape.weight === 'bold' ? 'bold' : 'normal'}
          textAnchor={shape.anchor}
        >
          {shape.text}
        </Text>
      );
    case 'rule':
      return <Rect x={x} y={y - shape.thickness / 2} width={shape.width} height={shape.thickness} fill={color} />;
    case 'box':
      return <Rect x={x} y={y} width={shape.width} height={shape.height} fill={color} />;
    case 'qr':
      return (
        <G transform={`translate(${x} ${y})`}>
          <Path d={shape.path} fill={color} />
        </G>
      );
  }
}

/** The same shapes that the PDF has, on white in any theme. */
export const PagePreview = memo(function PagePreview({ page: { width, height, shapes } }: { page: Page }) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.paper,
        { maxWidth: width * ZOOM, aspectRatio: width / height, borderColor: colors.outlineVariant },
      ]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {shapes.map((shape) => (
          <Drawn key={`${shape.kind} ${shape.x} ${shape.y}`} shape={shape} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  paper: { width: '100%', alignSelf: 'center', backgroundColor: '#FFFFFF', borderWidth: sizes.rule },
});
