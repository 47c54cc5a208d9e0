import type { Purchase } from '@pos/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useText } from '@/i18n';
import { purchaseFormText } from '@/i18n/purchase-form';
import { Notice } from '@/ui';
import { NoteForm } from './note-form';
import { PurchaseForm } from './purchase-form';
import { WithPurchase } from './with-purchase';

export function NewPurchaseScreen() {
  const { by, supplier } = useLocalSearchParams<{ by?: string; supplier?: string }>();
  return <PurchaseForm mode={by === 'amount' ? 'amount' : 'lines'} supplierId={supplier} />;
}

export function NewNoteScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithPurchase id={id}>
      {(purchase) =>
        purchase.kind === 'credit_note' || purchase.ecf ? (
          <Redirect href={`/purchases/${id}`} />
        ) : (
          <NoteForm purchase={purchase} />
        )
      }
    </WithPurchase>
  );
}

/** The form holds on to the revision that it opened with, so that someone else's correction is never saved over. */
function Correction({ latest }: { latest: Purchase }) {
  const t = useText(purchaseFormText);
  const [old, setOld] = useState(latest);
  const conflict = latest.revision > old.revision && (
    <Notice
      tone="warning"
      message={t.changedMeanwhile(latest.history.at(-1)?.authorName ?? '')}
      action={{ label: t.startOver, onPress: () => setOld(latest) }}
    />
  );
  if (old.voided) return <Redirect href={`/purchases/${old.id}`} />;
  if (old.kind !== 'credit_note' || !old.modifies) {
    return <PurchaseForm key={old.revision} old={old} conflict={conflict} />;
  }
  return (
    <WithPurchase id={old.modifies.id}>
      {(purchase) => <NoteForm key={old.revision} purchase={purchase} old={old} conflict={conflict} />}
    </WithPurchase>
  );
}

export function CorrectionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithPurchase id={id}>{(latest) => <Correction latest={latest} />}</WithPurchase>;
}
