import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { setLanguage } from '@/i18n';
import { act, fireEvent, render, screen, waitFor } from '@/testing/render';
import { Button, DateField, SelectField, TextField } from '@/ui';

const schema = z.object({ name: z.string().min(1, 'required'), expires: z.iso.date('date_format'), unit: z.string() });
const units = [
  { value: 'unit', label: 'Unidad' },
  { value: 'pound', label: 'Libra' },
];

function ProductForm({ onSave }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '', expires: '', unit: 'unit' },
  });
  return (
    <>
      <TextField control={control} name="name" label="Nombre" />
      <DateField control={control} name="expires" label="Vence" />
      <SelectField control={control} name="unit" label="Medida" options={units} />
      <Button label="Guardar" onPress={handleSubmit((values) => onSave(values))} />
    </>
  );
}

const save = () => act(async () => fireEvent.press(screen.getByRole('button', { name: 'Guardar' })));

beforeEach(() => setLanguage('es'));

test('an empty field says so in the chosen language, and nothing is saved', async () => {
  const onSave = jest.fn();
  render(<ProductForm onSave={onSave} />);
  await save();
  expect(await screen.findByText('Complete este campo.')).toBeOnTheScreen();
  act(() => setLanguage('en'));
  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
  expect(onSave).not.toHaveBeenCalled();
});

test.each([
  ['05032027', '05/03/2027'],
  ['5/3/2027', '5/3/2027'],
  ['05-03-2027', '05/03/2027'],
])('a date typed as %s is saved as 5 March', async (typed, shown) => {
  const onSave = jest.fn();
  render(<ProductForm onSave={onSave} />);
  fireEvent.changeText(screen.getByLabelText('Nombre'), 'Clavos');
  fireEvent.changeText(screen.getByLabelText('Vence'), typed);
  fireEvent.press(screen.getByRole('combobox', { name: 'Medida' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Libra' }));
  await save();
  expect(screen.getByLabelText('Vence')).toHaveDisplayValue(shown);
  await waitFor(() => expect(onSave).toHaveBeenCalledWith({ name: 'Clavos', expires: '2027-03-05', unit: 'pound' }));
});

test('a day that the calendar lacks is refused and stays as typed', async () => {
  render(<ProductForm onSave={jest.fn()} />);
  fireEvent.changeText(screen.getByLabelText('Vence'), '30022027');
  await save();
  expect(await screen.findByText(/fecha válida/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Vence')).toHaveDisplayValue('30/02/2027');
});
