import { accountEndpoints, queries, type Taxpayer } from '@pos/core';
import { useContext, useEffect, useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import useSWR from 'swr';
import { api, WorkplaceContext } from '@/data';

const QUIETLY = { revalidateOnFocus: false, shouldRetryOnError: false };

/** What DGII's registry says of a number. Null while unknown, as it is offline and with no registry. */
export function useTaxpayer(taxId: string | null, setUpToken: string | undefined): Taxpayer | null {
  const workplace = useContext(WorkplaceContext);
  async function ask([, wanted]: [string, string]): Promise<{ taxpayer: Taxpayer | null }> {
    if (!workplace) return api.call(accountEndpoints.findSetUpTaxpayer, { taxId: wanted, token: setUpToken ?? '' });
    const caller = { businessId: workplace.membership.id, userId: workplace.session.user.id };
    return api.call(queries.findTaxpayer, { taxId: wanted }, caller);
  }
  return useSWR(taxId && ['taxpayer', taxId], ask, QUIETLY).data?.taxpayer ?? null;
}

/** Puts a suggestion into a field that is empty, and takes it back when it changes. What a person typed is left alone. */
export function useSuggestion(name: string | undefined, suggestion: string | null | undefined): void {
  const { getValues, setValue } = useFormContext();
  const filled = useRef('');
  useEffect(() => {
    const typed: unknown = name && getValues(name);
    if (!name || typeof typed !== 'string' || (typed.trim() !== '' && typed !== filled.current)) return;
    filled.current = suggestion ?? '';
    if (typed !== filled.current)
      setValue(name, filled.current, { shouldDirty: true, shouldValidate: Boolean(suggestion) });
  }, [name, suggestion, getValues, setValue]);
}
