import { type ReactNode, type Ref, useId, useState } from 'react';
import { type TextInputProps as NativeProps, TextInput as NativeTextInput, StyleSheet, View } from 'react-native';
import { commonText, useText } from '@/i18n';
import { SELECTS_ON_FOCUS } from '@/platform/page';
import { IconButton } from '../button';
import { Icon, type IconName } from '../icon';
import { Text } from '../text';
import { sizes, spacing, typography, useAppTheme } from '../theme';
import { FieldFrame, type FieldProps, useFieldBox } from './field-frame';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;
const figure = { inputMode: 'decimal', autoComplete: 'off', ...SELECTS_ON_FOCUS } as const;

const kinds = {
  text: {},
  code: { ...verbatim, autoComplete: 'off' },
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  password: { ...verbatim, autoComplete: 'current-password' },
  amount: { ...figure, placeholder: '0.00' },
  quantity: figure,
  digits: { inputMode: 'numeric', autoComplete: 'off' },
  pin: { inputMode: 'numeric', autoComplete: 'off' },
} satisfies Record<string, NativeProps>;

export interface TextInputProps extends FieldProps, Omit<NativeProps, 'onChange' | 'onChangeText' | 'style'> {
  value: string;
  onChange: (text: string) => void;
  kind?: keyof typeof kinds;
  size?: 'regular' | 'large';
  icon?: IconName;
  suffix?: string;
  trailing?: ReactNode;
  ref?: Ref<NativeTextInput>;
}

export function TextInput({
  label,
  helper,
  error,
  disabled,
  hideLabel,
  onChange,
  kind = 'text',
  size,
  icon,
  suffix,
  trailing,
  onFocus,
  onBlur,
  ...native
}: TextInputProps) {
  const t = useText(commonText);
  const { colors } = useAppTheme();
  const noteId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const box = useFieldBox({ error, disabled }, isFocused);
  const variant = size === 'large' ? 'title' : 'body';
  const { fontFamily, fontSize } = typography[variant];

  return (
    <FieldFrame label={label} helper={helper} error={error} hideLabel={hideLabel} noteId={noteId}>
      <View style={box}>
        {icon && <Icon name={icon} size={22} />}
        {kind === 'amount' && (
          <Text variant={variant} color="onSurfaceVariant">
            RD$
          </Text>
        )}
        <NativeTextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || helper ? noteId : undefined}
          accessibilityHint={error ?? helper}
          readOnly={disabled}
          secureTextEntry={(kind === 'password' || kind === 'pin') && !isRevealed}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          {...kinds[kind]}
          {...native}
          onChangeText={onChange}
          onFocus={(event) => {
            setIsFocused(true);
            (kinds[kind] as NativeProps).onFocus?.(event);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            native.multiline && styles.multiline,
            { fontFamily, fontSize, color: colors.onSurface },
          ]}
        />
        {suffix ? (
          <Text color="onSurfaceVariant" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {kind === 'password' && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? t.conceal : t.reveal}
            color="onSurfaceVariant"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}

interface SearchFieldProps extends Omit<TextInputProps, 'label' | 'kind'> {
  label?: string;
}

export function SearchField({ label, trailing, ...input }: SearchFieldProps) {
  const t = useText(commonText);
  const name = label ?? t.search;
  return (
    <TextInput
      role="searchbox"
      kind="code"
      icon="magnify"
      enterKeyHint="search"
      hideLabel
      label={name}
      placeholder={name}
      {...input}
      trailing={
        <>
          {input.value !== '' && (
            <IconButton
              icon="close"
              label={t.clearSearch}
              color="onSurfaceVariant"
              onPress={() => input.onChange('')}
            />
          )}
          {trailing}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  // The box around the input shows the focus, so the browser's own ring is turned off.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontVariant: ['tabular-nums'],
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  suffix: { paddingRight: spacing.md },
});
