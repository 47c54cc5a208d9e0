import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { fieldErrorText, useLanguage } from '@/i18n';
import {
  type ChoiceInputProps,
  SegmentedInput,
  SelectInput,
  type SelectInputProps,
  SwitchInput,
  type SwitchInputProps,
} from './choice-inputs';
import { DateInput, type DateInputProps } from './date-input';
import { TextInput, type TextInputProps } from './text-input';

interface Binding<Form extends FieldValues, Output> {
  control: Control<Form, unknown, Output>;
  name: FieldPath<Form>;
}

type Bound<Props, Form extends FieldValues, Output> = Binding<Form, Output> &
  Omit<Props, 'value' | 'onChange' | 'error' | 'ref' | 'onBlur'>;

function useBinding<Form extends FieldValues, Output>({ control, name }: Binding<Form, Output>) {
  const { field, fieldState } = useController({ control, name });
  const language = useLanguage();
  const error = fieldState.error && fieldErrorText(fieldState.error.message ?? '', language);
  const choice = { value: field.value, onChange: field.onChange, error };
  // The ref lets the form move the focus to the first field in error.
  const typed = { ...choice, value: String(field.value ?? ''), onBlur: field.onBlur, ref: field.ref };
  return { choice, typed };
}

export function TextField<Form extends FieldValues, Output>({
  control,
  name,
  ...input
}: Bound<TextInputProps, Form, Output>) {
  return <TextInput {...input} {...useBinding({ control, name }).typed} />;
}

export function DateField<Form extends FieldValues, Output>({
  control,
  name,
  ...input
}: Bound<DateInputProps, Form, Output>) {
  return <DateInput {...input} {...useBinding({ control, name }).typed} />;
}

export function SelectField<Form extends FieldValues, Output>({
  control,
  name,
  ...input
}: Bound<SelectInputProps<unknown>, Form, Output>) {
  return <SelectInput<unknown> {...input} {...useBinding({ control, name }).choice} />;
}

export function SegmentedField<Form extends FieldValues, Output>({
  control,
  name,
  ...input
}: Bound<ChoiceInputProps<unknown>, Form, Output>) {
  return <SegmentedInput<unknown> {...input} {...useBinding({ control, name }).choice} />;
}

export function SwitchField<Form extends FieldValues, Output>({
  control,
  name,
  ...input
}: Bound<SwitchInputProps, Form, Output>) {
  return <SwitchInput {...input} {...useBinding({ control, name }).choice} />;
}
