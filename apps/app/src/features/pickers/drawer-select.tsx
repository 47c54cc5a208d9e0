import { queries } from '@pos/core';
import { useEffect } from 'react';
import { useQuery, useShopState, useWorkplace } from '@/data';
import { useText } from '@/i18n';
import { drawersText } from '@/i18n/drawers';
import { Notice, SelectInput } from '@/ui';

/** The open shift that cash goes into or comes out of. The person's own, or the only one, is chosen for them. */
export function DrawerSelect({ value, onChange }: { value: string | null; onChange(shiftId: string): void }) {
  const t = useText(drawersText);
  const userId = useWorkplace().session.user.id;
  const registers = useShopState((snapshot) => snapshot.registers);
  const drawers = useQuery(queries.listDrawers, {}).data?.items;
  const obvious = drawers?.find(({ cashierId }) => cashierId === userId || drawers.length === 1)?.id;
  useEffect(() => {
    if (obvious && !value) onChange(obvious);
  }, [obvious, value, onChange]);
  if (drawers?.length === 0) return <Notice tone="warning" message={t.noneOpen} />;
  const options = (drawers ?? []).map(({ id, registerId, cashierName }) => ({
    value: id,
    label: `${registers.get(registerId)?.name ?? ''} · ${cashierName}`,
  }));
  return (
    <SelectInput label={t.drawer} helper={t.drawerHelp} options={options} value={value ?? ''} onChange={onChange} />
  );
}
