import { useState } from 'react';
import { View } from 'react-native';
import { commonText, useText } from '@/i18n';
import { IconButton } from '../button';
import { Sheet } from '../sheet';
import { Calendar } from './calendar';
import { TextInput, type TextInputProps } from './text-input';
import { shownDate, typedDate, withSlashes } from './typed-date';

export type DateInputProps = Omit<TextInputProps, 'kind' | 'trailing'>;

export function DateInput({ value, onChange, ...input }: DateInputProps) {
  const t = useText(commonText);
  const [isPicking, setIsPicking] = useState(false);
  // Kept as typed, so that correcting a digit does not rewrite the text under the cursor.
  const [draft, setDraft] = useState('');
  const type = (text: string) => {
    const slashed = withSlashes(text);
    setDraft(slashed);
    onChange(typedDate(slashed));
  };
  return (
    <View>
      <TextInput
        kind="digits"
        placeholder={t.datePattern}
        {...input}
        value={typedDate(draft) === value ? draft : shownDate(value)}
        onChange={type}
        trailing={
          <IconButton
            icon="calendar-outline"
            label={t.openCalendar}
            color="primary"
            disabled={input.disabled}
            onPress={() => setIsPicking(true)}
          />
        }
      />
      <Sheet visible={isPicking} title={input.label} onClose={() => setIsPicking(false)}>
        <Calendar
          value={value}
          onPick={(day) => {
            setIsPicking(false);
            onChange(day);
          }}
        />
      </Sheet>
    </View>
  );
}
