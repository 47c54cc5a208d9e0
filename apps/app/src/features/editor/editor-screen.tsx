import { COMPOSED_TYPES } from '@pos/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import useSWRImmutable from 'swr/immutable';
import { Pending, useBusiness, useCall, useShop } from '@/data';
import { useText } from '@/i18n';
import { editorText } from '@/i18n/editor';
import { newId } from '@/platform/ids';
import { Screen } from '@/ui';
import { useMainWarehouseId } from '../pickers';
import { Editor } from './editor';
import { open } from './opening';

type Params = Partial<Record<'id' | 'type' | 'from' | 'copy' | 'customer', string>>;

export function EditorScreen() {
  const t = useText(editorText);
  const { type: named, id, from, copy, customer } = useLocalSearchParams<Params>();
  const type = COMPOSED_TYPES.find((known) => known === named) ?? 'quote';
  const [call, shop, business, mainWarehouseId] = [useCall(), useShop(), useBusiness(), useMainWarehouseId()];
  // Read once for each visit: neither an older answer nor a newer one may replace what is being typed.
  const [visit] = useState(newId);
  const { data, error, mutate } = useSWRImmutable(
    visit,
    () => open({ type, id, from, copy, customer }, { call, shop: shop.getSnapshot(), business, mainWarehouseId }),
    { shouldRetryOnError: false },
  );
  if (data) return <Editor opening={data} />;
  return (
    <Screen title={t.opening} back="/documents">
      <Pending error={error} onRetry={mutate} />
    </Screen>
  );
}
