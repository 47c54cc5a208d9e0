import { matchesTerms, searchKey, searchTerms } from '@pos/core';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { commonText, useText } from '@/i18n';
import { OPENS_DIALOG } from '@/platform/modal';
import { type ChoiceProps, Segmented } from '../choices';
import { Icon } from '../icon';
import { ListRow } from '../list-row';
import { Sheet } from '../sheet';
import { EmptyState } from '../states';
import { Text } from '../text';
import { sizes, spacing, useAppTheme } from '../theme';
import { Touchable } from '../touchable';
import { FieldFrame, type FieldProps, useFieldBox } from './field-frame';
import { SearchField } from './text-input';

const SEARCHABLE_FROM_OPTIONS = 13;

export type ChoiceInputProps<Value> = FieldProps & ChoiceProps<Value>;
export type SelectInputProps<Value> = ChoiceInputProps<Value> & { placeholder?: string };

function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }) {
  const t = useText(commonText);
  const [query, setQuery] = useState('');
  const terms = searchTerms(query);
  const matches = options.filter((option) => matchesTerms(searchKey(option.label), terms));
  return (
    <Sheet visible title={label} onClose={onClose} padded={false}>
      {options.length >= SEARCHABLE_FROM_OPTIONS && (
        <View style={styles.search}>
          <SearchField value={query} onChange={setQuery} />
        </View>
      )}
      <View role="radiogroup" aria-label={label}>
        {matches.map((option) => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            disabled={option.disabled}
            checked={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
      {matches.length === 0 && <EmptyState icon="magnify" title={t.noMatches} />}
    </Sheet>
  );
}

interface PickerInputProps extends FieldProps {
  /** What is chosen, if anything is. */
  text: string | undefined;
  placeholder?: string;
  isOpen: boolean;
  onPress(): void;
}

/** The closed face of a choice. Whoever uses it opens the sheet. */
export function PickerInput({ text, placeholder, isOpen, onPress, ...field }: PickerInputProps) {
  const t = useText(commonText);
  const box = useFieldBox(field);
  return (
    <FieldFrame {...field}>
      <Touchable
        role="combobox"
        aria-label={field.label}
        aria-expanded={isOpen}
        {...OPENS_DIALOG}
        accessibilityValue={{ text }}
        disabled={field.disabled}
        onPress={() => onPress()}
        style={[box, styles.select]}
      >
        <Text color={text === undefined ? 'onSurfaceVariant' : 'onSurface'} numberOfLines={2} style={styles.fill}>
          {text ?? placeholder ?? t.choose}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
    </FieldFrame>
  );
}

export function SelectInput<Value>(props: SelectInputProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = props.options.find((option) => option.value === props.value);
  return (
    <View>
      <PickerInput {...props} text={chosen?.label} isOpen={isOpen} onPress={() => setIsOpen(true)} />
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

export function SegmentedInput<Value>(props: ChoiceInputProps<Value>) {
  return (
    <FieldFrame {...props}>
      <Segmented {...props} />
    </FieldFrame>
  );
}

export interface SwitchInputProps extends FieldProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchInput({ label, helper, error, disabled, value, onChange }: SwitchInputProps) {
  const { colors } = useAppTheme();
  return (
    <FieldFrame label={label} error={error} hideLabel>
      <View style={styles.switchRow}>
        {/* Widens the target; the switch itself is the one control that keyboards and screen readers meet. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          disabled={disabled}
          onPress={() => onChange(!value)}
          style={styles.switchWords}
        >
          <Text variant="strong">{label}</Text>
          {helper ? <Text variant="secondary">{helper}</Text> : null}
        </Pressable>
        <Switch aria-label={label} color={colors.primary} value={value} disabled={disabled} onValueChange={onChange} />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { padding: spacing.lg },
  select: { paddingRight: spacing.md },
  switchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  switchWords: { flex: 1, justifyContent: 'center', minHeight: sizes.target },
});
