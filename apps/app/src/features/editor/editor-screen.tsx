import { COMPOSED_TYPES } from '@pos/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import useSWRImmutable from 'swr/immutable';
import { Pending, useBusiness, useCall, useOwnerKey, useShop } from '@/data';
import { useText } from '@/i18n';
import { editorText } from '@/i18n/editor';
import { newId } from '@/platform/ids';
import { Screen, toast } from '@/ui';
import { useMainWarehouseId } from '../pickers';
import { Editor } from './editor';
import { findLanded, open, reopen } from './opening';
import { forgetUnfinished, type Unfinished, unfinishedOf } from './unfinished';
import { UnfinishedScreen } from './unfinished-screen';

type Params = Partial<Record<'id' | 'type' | 'from' | 'copy' | 'customer' | 'paper', string>>;

const ONCE = { shouldRetryOnError: false };

export function EditorScreen() {
  const t = useText(editorText);
  const { type: named, id, from, copy, customer, paper } = useLocalSearchParams<Params>();
  const type = COMPOSED_TYPES.find((known) => known === named) ?? 'quote';
  const [call, shop, business, mainWarehouseId] = [useCall(), useShop(), useBusiness(), useMainWarehouseId()];
  const owner = useOwnerKey();
  const [offered, setOffered] = useState(() => unfinishedOf(owner).filter((work) => !id || work.id === id));
  const [resumed, setResumed] = useState<Unfinished>();
  const isOffering = offered.length > 0 && !resumed;
  // Read once for each visit: neither an older answer nor a newer one may replace what is being typed.
  const [visit] = useState(newId);
  const landing = useSWRImmutable(isOffering && [visit, 'landed'], () => findLanded(call, offered), ONCE);
  const opening = useSWRImmutable(
    !isOffering && visit,
    () =>
      resumed
        ? reopen(call, resumed)
        : open(
            { type, id, from, copy, customer, paper },
            { call, shop: shop.getSnapshot(), business, mainWarehouseId },
          ),
    ONCE,
  );
  const landedId = landing.data;
  useEffect(() => {
    if (!landedId) return;
    forgetUnfinished(owner, landedId);
    toast(t.landed, { tone: 'info' });
    router.replace(`/documents/${landedId}?issued=1`);
  }, [landedId, owner, t]);
  function discard(work: Unfinished): void {
    forgetUnfinished(owner, work.id);
    setOffered(offered.filter((other) => other !== work));
  }

  if (opening.data) return <Editor opening={opening.data} />;
  if (isOffering && landedId === null) {
    const skip = id ? undefined : () => setOffered([]);
    return <UnfinishedScreen works={offered} onResume={setResumed} onDiscard={discard} onSkip={skip} />;
  }
  const { error, mutate } = isOffering ? landing : opening;
  return (
    <Screen title={t.opening} back="/documents">
      <Pending error={error} onRetry={mutate} />
    </Screen>
  );
}
