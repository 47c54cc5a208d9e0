import { expect, test } from 'vitest';
import { BoundedMap } from './bounded-map';

test('the oldest entries go once the capacity is passed', () => {
  const map = new BoundedMap(10);
  for (let number = 1; number <= 11; number++) map.set(number, number);
  expect(map.values()).toEqual([3, 4, 5, 6, 7, 8, 9, 10, 11]);
});

test('an entry set again is weighed once, and the newest stays however heavy', () => {
  const map = new BoundedMap(10, (text) => text.length);
  map.set('a', '12345');
  map.set('b', '1234');
  map.set('a', '123456');
  expect(map.values()).toEqual(['1234', '123456']);
  map.set('c', '12345678901');
  expect(map.values()).toEqual(['12345678901']);
});
