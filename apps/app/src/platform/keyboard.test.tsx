import { useState } from 'react';
import { TextInput } from '@/ui';
import { fireEvent, render, screen } from '../testing/render';
import { useScanGuard } from './keyboard';

const onScan = jest.fn();
function Amount() {
  const [text, setText] = useState('');
  return <TextInput kind="amount" label="Recibido" {...useScanGuard(text, setText, onScan)} />;
}
const input = () => screen.getByLabelText('Recibido');

/** A line break is Enter, and a backspace deletes. */
function press(keys, gapMs) {
  for (const key of keys) {
    const { value } = input().props;
    if (key === '\n') fireEvent(input(), 'submitEditing');
    else fireEvent.changeText(input(), key === '\b' ? value.slice(0, -1) : value + key);
    jest.advanceTimersByTime(gapMs);
  }
  jest.advanceTimersByTime(1000);
}

beforeEach(() => {
  jest.useFakeTimers();
  onScan.mockClear();
  render(<Amount />);
});

test.each(['7460000000017\n', '7460000000017', '123\n'])('a scan of %j leaves a focused amount as it was', (code) => {
  press('600', 250);
  press(code, 20);
  expect(input().props.value).toBe('600');
  expect(onScan).toHaveBeenCalled();
});

test('typing, and holding the delete key, are not scans', () => {
  press('1250000.50\n', 250);
  press('\b'.repeat(9), 50);
  expect(input().props.value).toBe('1');
  expect(onScan).not.toHaveBeenCalled();
});
