import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/i18n';
import { firstStepsText } from '@/i18n/first-steps';
import { Icon, Section, sizes, spacing, Text, Touchable, useAppTheme } from '@/ui';
import { StepNumber } from '../certification';

interface Step {
  title: string;
  help: string;
  href: Href;
  isDone: boolean;
}

function StepRow({ step, number, isNext }: { step: Step; number: number; isNext: boolean }) {
  const [t, { colors }] = [useText(firstStepsText), useAppTheme()];
  return (
    <Touchable
      aria-label={step.isDone ? t.done(step.title) : undefined}
      onPress={() => router.push(step.href)}
      style={[styles.step, number > 1 && styles.ruled, { borderColor: colors.outlineVariant }]}
    >
      <StepNumber number={number} isCurrent={isNext} isTicked={step.isDone} />
      <View style={styles.fill}>
        <Text variant={isNext ? 'strong' : 'body'} color={step.isDone ? 'onSurfaceVariant' : 'onSurface'}>
          {step.title}
        </Text>
        {isNext && <Text variant="secondary">{step.help}</Text>}
      </View>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

/** Steps that may be taken in any order. The first that is left stands out, and says what it is about. */
export function Checklist({ title, steps, action }: { title: string; steps: Step[]; action?: ReactNode }) {
  const t = useText(firstStepsText);
  const next = steps.find(({ isDone }) => !isDone);
  const progress = t.progress(steps.filter(({ isDone }) => isDone).length, steps.length);
  return (
    <View role="group" aria-label={title}>
      <Section title={title} description={progress} action={action} padded={false}>
        {steps.map((step, index) => (
          <StepRow key={step.title} step={step} number={index + 1} isNext={step === next} />
        ))}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  ruled: { borderTopWidth: sizes.rule },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
