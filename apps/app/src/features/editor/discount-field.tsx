import { useText } from '@/i18n';
import { editorText } from '@/i18n/editor';
import { IconButton, TextInput } from '@/ui';
import { isPercent } from './read-line';

interface DiscountFieldProps {
  label: string;
  helper?: string;
  error: string | undefined;
  value: string;
  onChange(discount: string): void;
}

/** A phone's keypad has no "%", so a button switches between pesos and a percentage. */
export function DiscountField({ value, onChange, ...field }: DiscountFieldProps) {
  const t = useText(editorText);
  const inPercent = isPercent(value);
  const figure = value.replace(/%/g, '');
  return (
    <TextInput
      {...field}
      {...(inPercent ? { kind: 'quantity', suffix: '%' } : { kind: 'amount' })}
      value={figure}
      onChange={(typed) => onChange(typed.replace(/%/g, '') + (inPercent || typed.includes('%') ? '%' : ''))}
      trailing={
        <IconButton
          icon={inPercent ? 'currency-usd' : 'percent-outline'}
          label={inPercent ? t.asAmount : t.asPercent}
          color="primary"
          onPress={() => onChange(inPercent ? figure : `${figure}%`)}
        />
      }
    />
  );
}
