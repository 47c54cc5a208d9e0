import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/i18n';
import { certificationText } from '@/i18n/certification';
import { useKeptInView } from '@/platform/page';
import { Column, Icon, StatusChip, sizes, spacing, Text, Touchable, useAppTheme } from '@/ui';
import { StepNumber } from './step-number';

interface StepRowProps {
  number: number;
  title: string;
  done: boolean;
  opened: boolean;
  onPress(): void;
  children: ReactNode;
}

export function StepRow({ number, title, done, opened, onPress, children }: StepRowProps) {
  const t = useText(certificationText);
  const { colors } = useAppTheme();
  const view = useRef<View>(null);
  // The step above has just closed, and may have been several screens long.
  useKeptInView(view, Number(opened));
  return (
    <View ref={view} style={[number > 1 && styles.ruled, { borderColor: colors.outlineVariant }]}>
      <Touchable aria-expanded={opened} onPress={() => onPress()} style={styles.head}>
        <StepNumber number={number} isCurrent={opened} />
        <Text variant={opened ? 'heading' : 'strong'} style={styles.title}>
          {title}
        </Text>
        {done && <StatusChip tone="success" label={t.done} />}
        <Icon name={opened ? 'chevron-up' : 'chevron-down'} size={20} />
      </Touchable>
      {opened && <Column style={styles.body}>{children}</Column>}
    </View>
  );
}

const styles = StyleSheet.create({
  ruled: { borderTopWidth: sizes.rule },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  body: { padding: spacing.lg, paddingTop: spacing.xs },
});
