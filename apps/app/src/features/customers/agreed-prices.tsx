import { type Customer, formatMoney, type PartyKind, type Product } from '@pos/core';
import { useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useShopState } from '@/data';
import { useText } from '@/i18n';
import { customersText } from '@/i18n/customers';
import { suppliersText } from '@/i18n/suppliers';
import { Button, IconButton, Section, TextField } from '@/ui';
import { ProductPicker } from '../pickers';

export function AgreedPrices({ kind }: { kind: PartyKind }) {
  const [t, suppliers] = [useText(customersText), useText(suppliersText)];
  const isCustomer = kind === 'customer';
  const products = useShopState((snapshot) => snapshot.products);
  const { control } = useFormContext<Pick<Customer, 'agreedPrices'>>();
  const { fields, append, remove } = useFieldArray({ control, name: 'agreedPrices' });
  const [isAdding, setIsAdding] = useState(false);
  const taken = new Set(fields.map(({ productId }) => productId));
  const add = ({ id, price }: Product): void =>
    append({ productId: id, price: isCustomer ? price : '' }, { shouldFocus: false });
  return (
    <Section title={t.agreedPrices} description={(isCustomer ? t : suppliers).agreedPricesHelp}>
      {fields.map(({ id, productId }, index) => {
        const { name = '', price = '0.00', cost } = products.get(productId) ?? {};
        return (
          <TextField
            key={id}
            control={control}
            name={`agreedPrices.${index}.price`}
            kind="amount"
            label={name}
            helper={
              isCustomer ? t.listPrice(formatMoney(price)) : cost ? suppliers.currentCost(formatMoney(cost)) : undefined
            }
            trailing={<IconButton icon="close" label={t.removePrice(name)} onPress={() => remove(index)} />}
          />
        );
      })}
      <Button variant="secondary" icon="plus" label={t.addPrice} onPress={() => setIsAdding(true)} />
      {isAdding && (
        <ProductPicker
          title={t.addPrice}
          offers={({ id }) => !taken.has(id)}
          onPick={add}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}
