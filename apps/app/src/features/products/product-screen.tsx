import { commands, type Product, productInput } from '@pos/core';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import {
  NotFound,
  useApiForm,
  useBusiness,
  useCall,
  useCan,
  useIsOnline,
  useSaveNotice,
  useShop,
  useShopState,
} from '@/data';
import { commonText, useText } from '@/i18n';
import { productsText } from '@/i18n/products';
import { newId } from '@/platform/ids';
import { Button, goBack, Screen, toast, useLeaveGuard } from '@/ui';
import { StockSection } from '../stock';
import { ProductFields } from './product-fields';
import { toInput, toValues, withoutUntouched } from './product-values';

function ProductForm({ product, barcode }: { product: Product | undefined; barcode: string | undefined }) {
  const t = useText(productsText);
  const common = useText(commonText);
  const [shop, call, { defaultTax }, mayWrite, isOnline] = [
    useShop(),
    useCall(),
    useBusiness(),
    useCan('products.write'),
    useIsOnline(),
  ];
  const [id, setId] = useState(() => product?.id ?? newId());
  const [defaultValues] = useState(() => toValues(product ?? { id, barcode, tax: defaultTax }, shop.getSnapshot()));
  const addsAnother = useRef(false);
  const { form, submit, saving, error } = useApiForm({
    schema: productInput,
    defaultValues,
    toInput: (values) => toInput(id, values),
    async submit(input, values): Promise<void> {
      const edits = withoutUntouched(input, values, defaultValues, shop.getSnapshot().products.get(id));
      const { name, tax, categoryId, unit } = await call(commands.saveProduct, edits);
      toast(t.saved(name), { tone: 'success' });
      if (addsAnother.current) {
        const nextId = newId();
        setId(nextId);
        return form.reset(toValues({ id: nextId, tax, categoryId, unit }, shop.getSnapshot()));
      }
      guard.allowLeaving();
      goBack('/products');
    },
  });
  const guard = useLeaveGuard(form.formState.isDirty);
  const notice = useSaveNotice(error);
  const saveAction = (label: string, another: boolean) => ({
    ...{ label, loading: saving, disabled: !isOnline },
    onPress: () => {
      addsAnother.current = another;
      submit();
    },
  });
  return (
    <Screen
      title={product?.name ?? t.newProduct}
      back="/products"
      width="form"
      footer={mayWrite && notice}
      primaryAction={mayWrite ? saveAction(common.save, false) : undefined}
    >
      {product?.tracksStock && <StockSection product={product} />}
      <ProductFields form={form} disabled={!mayWrite} asksStock={!product?.tracksStock} />
      {!product && <Button variant="secondary" icon="plus" {...saveAction(t.saveAndAdd, true)} />}
    </Screen>
  );
}

export function ProductScreen() {
  const { id, barcode } = useLocalSearchParams<{ id: string; barcode?: string }>();
  const product = useShopState(({ products }) => products.get(id));
  const mayCreate = useCan('products.write');
  return product || (id === 'new' && mayCreate) ? (
    <ProductForm key={id} product={product} barcode={barcode} />
  ) : (
    <NotFound />
  );
}
