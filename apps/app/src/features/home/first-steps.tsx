import { CERTIFICATION_STEPS, queries } from '@pos/core';
import { useState } from 'react';
import { z } from 'zod';
import { readStored, tryToStore, useBusiness, useCan, useOwnerKey, useQuery, useShopState } from '@/data';
import { useText } from '@/i18n';
import { firstStepsText } from '@/i18n/first-steps';
import { preferences } from '@/platform/preferences';
import { Button } from '@/ui';
import { useMissingRanges } from '../settings';
import { Checklist } from './checklist';

/** What a new business's administrator has yet to reach. Undefined for others, and while that is unknown. */
export function useNextGoal(): 'sale' | 'ecf' | undefined {
  const [manages, { authorizedAt }] = [useCan('business.manage'), useBusiness()];
  // A sale is never undone, so the question is dropped once it is answered.
  const [hasSold, setHasSold] = useState(false);
  const { data } = useQuery(queries.listDocuments, manages && !hasSold ? { type: 'invoice' } : null);
  const soldInShift = useShopState(({ openShift }) => Boolean(openShift?.totals.salesCount));
  const isEmpty = useShopState(({ products }) => products.size === 0);
  if (!hasSold && (soldInShift || data?.items.some(({ status }) => status !== 'draft'))) setHasSold(true);
  if (!manages) return undefined;
  if (hasSold) return authorizedAt ? undefined : 'ecf';
  return data || isEmpty ? 'sale' : undefined;
}

export function StepsToFirstSale() {
  const { toSale, steps } = useText(firstStepsText);
  const hasProducts = useShopState(({ products }) => products.size > 0);
  const hasShift = useShopState(({ openShift }) => openShift !== undefined);
  return (
    <Checklist
      title={toSale}
      steps={[
        { ...steps.business, href: '/settings/business', isDone: true },
        { ...steps.product, href: hasProducts ? '/products' : '/products/new', isDone: hasProducts },
        { ...steps.shift, href: '/till', isDone: hasShift },
        { ...steps.sale, href: '/till', isDone: false },
      ]}
    />
  );
}

/** They take weeks, so they can be hidden. The fiscal banner stays. */
export function StepsToEcf() {
  const [{ toEcf, steps, hide }, key] = [useText(firstStepsText), `ecf-steps-hidden/${useOwnerKey()}`];
  const [isHidden, setIsHidden] = useState(() => readStored(preferences, key, z.boolean()) ?? false);
  const { data } = useQuery(queries.getCertification, isHidden ? null : {});
  const [hasCertificate, missingRanges] = [useBusiness().certStatus !== 'none', useMissingRanges()];
  // DGII grants ranges only to a business that is certified, perhaps with another program.
  const hasRange = useShopState(({ sequences }) => sequences.size > 0);
  const isCertified = hasRange || CERTIFICATION_STEPS.every((step) => data?.done.includes(step));
  if (isHidden) return null;
  function dismiss(): void {
    tryToStore(preferences, key, true);
    setIsHidden(true);
  }
  return (
    <Checklist
      title={toEcf}
      action={<Button variant="text" label={hide} onPress={dismiss} />}
      steps={[
        { ...steps.certificate, href: '/settings/fiscal', isDone: hasCertificate },
        { ...steps.certification, href: '/settings/certification', isDone: isCertified },
        { ...steps.ranges, href: '/settings/fiscal', isDone: missingRanges.length === 0 },
        { ...steps.authorization, href: '/settings/fiscal', isDone: false },
      ]}
    />
  );
}
