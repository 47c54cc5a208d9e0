import { useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { commonText, useText } from '@/i18n';
import { IconButton } from './button';
import type { ChoiceProps } from './choices';
import { Icon } from './icon';
import { Text } from './text';
import { sizes, spacing, useAppTheme, useIsWide } from './theme';
import { Touchable } from './touchable';

/** A shop may have scores of categories. The rest are drawn once the strip is moved, or has room for them. */
const FIRST_TABS = 12;

export function Tabs<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const t = useText(commonText);
  const { colors } = useAppTheme();
  const strip = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [isWhole, setIsWhole] = useState(false);
  const hasRoom = contentWidth > 0 && contentWidth <= width + 1;
  if (!isWhole && (hasRoom || options.findIndex((option) => option.value === value) >= FIRST_TABS)) setIsWhole(true);
  const chosen = useRef<View>(null);
  // biome-ignore lint/correctness/useExhaustiveDependencies: a newly chosen tab may lie past the edge
  useEffect(() => {
    if (!width) return;
    chosen.current?.measure((x, _y, tabWidth) =>
      strip.current?.scrollTo({ x: Math.max(0, x + (tabWidth - width) / 2) || 0, animated: false }),
    );
  }, [width, value]);
  // A mouse cannot swipe.
  const hasArrows = useIsWide() && width > 0 && contentWidth > width + 1;
  const slide = (way: 1 | -1) => () => strip.current?.scrollTo({ x: Math.max(0, offset.current + (way * width) / 2) });
  const tabs = useMemo(
    () =>
      (isWhole ? options : options.slice(0, FIRST_TABS)).map((option) => {
        const isSelected = option.value === value;
        const ink = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            ref={isSelected ? chosen : undefined}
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
    [options, isWhole, value, onChange, colors],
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
          setIsWhole(true);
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
