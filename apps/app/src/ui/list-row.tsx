import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Amount, Text } from './text';
import { sizes, spacing, useAppTheme } from './theme';
import { Touchable } from './touchable';

export interface RowContent {
  title: string;
  subtitle?: string;
  /** A figure at the right of the first line. */
  value?: string;
  /** Under the figure: a status chip, a count. */
  trailing?: ReactNode;
  icon?: IconName;
}

interface ListRowProps extends RowContent {
  onPress?: () => void;
  /** Given only where the row is one of several to choose from. */
  checked?: boolean;
  disabled?: boolean;
}

export function ListRow({ title, subtitle, value, trailing, icon, onPress, checked, disabled }: ListRowProps) {
  const { colors } = useAppTheme();
  const isChoice = checked !== undefined;
  // A remark with no figure above it goes under the words rather than squeeze them.
  const mayWrap = Boolean(onPress && trailing) && !value;
  const style = [
    styles.row,
    { borderColor: colors.outlineVariant },
    checked && { backgroundColor: colors.primaryContainer },
    disabled && styles.disabled,
  ];
  const content = (
    <>
      {icon && <Icon name={icon} color="primary" />}
      <View style={[styles.middle, mayWrap && styles.wrap]}>
        <View style={mayWrap ? styles.wholeWords : styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View style={[styles.figures, !mayWrap && styles.narrow]}>
          {value ? <Amount variant="strong">{value}</Amount> : null}
          {typeof trailing === 'string' ? <Amount variant="secondary">{trailing}</Amount> : trailing}
        </View>
      </View>
      {checked && <Icon name="check" color="onPrimaryContainer" />}
      {onPress && !isChoice && !value && <Icon name="chevron-right" size={20} />}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: sizes.rule,
  },
  middle: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  wrap: { flexWrap: 'wrap', rowGap: 2 },
  words: { flex: 1 },
  wholeWords: { flexGrow: 1, maxWidth: '100%' },
  figures: { alignItems: 'flex-end', gap: 2, maxWidth: '100%' },
  narrow: { maxWidth: '55%' },
  disabled: { opacity: 0.55 },
});
