import { dayOf, foldText, issuerOf, type Shift } from '@pos/core';
import { layOutShift } from '@pos/receipts';
import { useBusiness, useLogo, useShopState } from '@/data';
import { HandoverButtons } from '../handover';

/** On the till's own paper. It is laid out on the device, so a shift closed offline prints too. */
export function ShiftPrinting({ shift }: { shift: Shift }) {
  const [business, logo] = [useBusiness(), useLogo()];
  const registerName = useShopState(({ registers }) => registers.get(shift.registerId)?.name ?? null);
  const source = { shift, issuer: issuerOf(business), registerName };
  return (
    <HandoverButtons
      fileName={`Cuadre-${dayOf(shift.openedAt)}-${foldText(shift.cashierName).replace(/\W+/g, '-')}.pdf`}
      withPages={(deliver) => deliver(layOutShift(source, business.receiptPaper, { logo }))}
    />
  );
}
