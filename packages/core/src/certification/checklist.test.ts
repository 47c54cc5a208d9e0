import { expect, test } from 'vitest';
import product from '../../../../package.json' with { type: 'json' };
import { DECLARED_SOFTWARE } from './checklist';

test("the version declared to DGII is the product's", () => {
  expect(DECLARED_SOFTWARE.version).toBe(product.version);
});
