import { useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { commonText, useText } from '@/i18n';
import { IconButton } from './button';
import type { ChoiceProps } from './choices';
import { Icon } from './icon';
import { Text } from './text';
import { sizes, spacing, useAppTheme, useIsWide } from './theme';
import { Touchable } from './touchable';

export function Tabs<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const t = useText(commonText);
  const { colors } = useAppTheme();
  const strip = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  // Not state: each tab is measured on a timer of its own, and would draw all the others again.
  const middles = useRef(new Map<unknown, number>());
  const [middle, setMiddle] = useState<number>();
  useEffect(() => setMiddle(middles.current.get(value)), [value]);
  // On a narrow screen the chosen tab may lie past the edge.
  useEffect(() => {
    if (width && middle) strip.current?.scrollTo({ x: Math.max(0, middle - width / 2), animated: false });
  }, [width, middle]);
  // A mouse cannot swipe.
  const hasArrows = useIsWide() && width > 0 && contentWidth > width + 1;
  const slide = (way: 1 | -1) => () => strip.current?.scrollTo({ x: Math.max(0, offset.current + (way * width) / 2) });
  const tabs = useMemo(
    () =>
      options.map((option) => {
        const isSelected = option.value === value;
        const ink = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            onLayout={({ nativeEvent: { layout } }) => {
              middles.current.set(option.value, layout.x + layout.width / 2);
              if (isSelected) setMiddle(middles.current.get(value));
            }}
            aria-selected={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.tab,
              isSelected && { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
            ]}
          >
            {option.icon && <Icon name={option.icon} size={20} color={ink} />}
            <Text variant="strong" color={ink}>
              {option.label}
            </Text>
          </Touchable>
        );
      }),
    [options, value, onChange, colors],
  );
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.bar, { borderColor: colors.outlineVariant }]}
    >
      <ScrollView
        ref={strip}
        role="tablist"
        aria-label={label}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(drawn) => setContentWidth(drawn)}
        onScroll={({ nativeEvent }) => {
          offset.current = nativeEvent.contentOffset.x;
        }}
      >
        {tabs}
      </ScrollView>
      {hasArrows && (
        <>
          <IconButton icon="chevron-left" label={t.earlierTabs} onPress={slide(-1)} />
          <IconButton icon="chevron-right" label={t.laterTabs} onPress={slide(1)} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderBottomWidth: sizes.rule },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.target,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 2,
    borderColor: 'transparent',
    borderTopLeftRadius: sizes.radius,
    borderTopRightRadius: sizes.radius,
  },
});
