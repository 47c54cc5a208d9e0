import { formatMoney, fromCents, methodsFor, type PaymentMethod, roundToPeso } from '@pos/core';
import { Redirect, router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { type TextInput as NativeInput, StyleSheet, View } from 'react-native';
import { completed, useBusiness, useShop, useTask } from '@/data';
import { commonText, fieldErrorText, refusalText, termsText, useText } from '@/i18n';
import { tillText } from '@/i18n/till';
import { ScannerCatcher, useHotkeys, useScanGuard } from '@/platform/keyboard';
import {
  Amount,
  Button,
  Column,
  goBack,
  Notice,
  Row,
  Screen,
  Section,
  Text,
  TextInput,
  useIsRoomy,
  useIsShort,
} from '@/ui';
import { CustomerPicker } from '../customers';
import { AmountDue, Goods } from './amount-due';
import { ApprovalSheet } from './approval-sheet';
import type { TillTender } from './cart';
import { useCart, useCartStore } from './cart-store';
import { useIsCartHeld } from './charged-cart';
import { isSaleOf } from './same-sale';
import { CreditCustomer, MethodPicker, QuickCash } from './tender-inputs';
import { dueBy, exactAmount, judgeTenders } from './tendering';
import { readTyped } from './typed';
import { useBill } from './use-bill';
import { UsualTypeNotice, useChooseCustomer } from './usual-type';

interface Entry {
  method: PaymentMethod;
  /** Null until the cashier types: the amount then follows what is still due. */
  typed: string | null;
  reference: string;
}

const entryOf = (method: PaymentMethod): Entry => ({ method, typed: null, reference: '' });

/** After a part payment nothing is assumed about the rest, or a second tap would confirm it as cash. */
const NOTHING_YET: Entry = { ...entryOf('cash'), typed: '' };

const DOUBLE_TAP_MS = 350;

/** On a phone "confirm" appears under the finger that tapped "charge", and must not take its second tap. */
function useIsUnderFinger(isPinned: boolean): boolean {
  const [isUnder, setIsUnder] = useState(isPinned);
  useEffect(() => {
    const timer = setTimeout(() => setIsUnder(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUnder;
}

export function PaymentScreen() {
  const t = useText(tillText);
  const [common, terms] = [useText(commonText), useText(termsText)];
  const [shop, store, task, { roundChange }] = [useShop(), useCartStore(), useTask(), useBusiness()];
  const live = { bill: useBill(), added: useCart(({ payments }) => payments) };
  const [isHeld, isRoomy] = [useIsCartHeld(), useIsRoomy()];
  const isPinned = useIsShort() || !isRoomy;
  const isUnderFinger = useIsUnderFinger(isPinned);
  // While it is being charged, the sale's own stock and debt must not count against it on this screen.
  const [charged, setCharged] = useState<typeof live | null>(null);
  const { bill, added } = charged ?? live;
  const setAdded = (payments: TillTender[]): void => store.setState({ payments });
  const [entry, setEntry] = useState(added.length > 0 ? NOTHING_YET : entryOf('cash'));
  const chooseCustomer = useChooseCustomer();
  const [sheet, setSheet] = useState<'customer' | 'approval' | null>(null);
  const [wasScanned, setWasScanned] = useState(false);
  const amountField = useRef<NativeInput>(null);

  const { method, reference } = entry;
  const exact = exactAmount(dueBy(method, bill.total, added, bill.customer), method, roundChange);
  const text = entry.typed ?? fromCents(exact);
  const { value: amount, problem } = readTyped(text || '0', 'amount');
  const tenders = amount ? [...added, { method, amount, reference }] : added;
  const { missing, change, objection: tenderObjection } = judgeTenders(bill.total, tenders, bill.customer);
  const objection = bill.objection ?? tenderObjection;
  const canGoOn = !problem && !objection && (missing === 0 || Boolean(amount));

  async function sell(): Promise<void> {
    const { ecfType } = store.getState();
    const payments = tenders.map((tender) => ({ ...tender, amount: fromCents(tender.amount) }));
    const shiftId = shop.getSnapshot().openShift?.id;
    setCharged(live);
    try {
      const { document } = completed(
        await shop.sell({
          ...bill.input,
          id: store.saleId(),
          ecfType,
          shiftId,
          customerId: bill.customer?.id,
          payments,
        }),
      );
      store.clear();
      router.replace(`/documents/${document.id}?sold=${isSaleOf(document, bill, ecfType, tenders) ? '1' : 'earlier'}`);
    } catch (error) {
      setCharged(null);
      throw error;
    }
  }
  function goOn(): void {
    if (!canGoOn || task.isRunning) return;
    if (missing === 0) return void task.run(sell);
    setAdded(tenders);
    setEntry(NOTHING_YET);
    amountField.current?.blur();
  }
  const stepMethod = (step: number) => (): void => {
    const methods = methodsFor(bill.customer);
    setEntry(entryOf(methods[(methods.indexOf(method) + step + methods.length) % methods.length] ?? 'cash'));
    amountField.current?.blur();
  };
  const leave = (): void => void (task.isRunning || goBack('/till'));
  useHotkeys({
    Enter: goOn,
    Escape: leave,
    ArrowDown: stepMethod(1),
    ArrowUp: stepMethod(-1),
    F4: () => setSheet('customer'),
    typing: () => amountField.current?.focus(),
  });
  const onScan = (): void => setWasScanned(true);
  const amountInput = useScanGuard(text, (typed) => setEntry({ ...entry, typed }), onScan);
  const referenceInput = useScanGuard(reference, (next) => setEntry({ ...entry, reference: next }), onScan);
  const isHeldElsewhere = isHeld && !task.isRunning && !task.error;
  if (bill.lines.length === 0 || isHeldElsewhere) return <Redirect href="/till" />;

  const given = roundChange ? roundToPeso(change) : change;
  const approval =
    objection?.code === 'discount_over_cap' ? { label: t.approve, onPress: () => setSheet('approval') } : undefined;
  const outcome = (
    <>
      {objection ? (
        <Notice tone="warning" message={refusalText(objection)} action={approval} />
      ) : (
        task.error && <Notice tone="error" message={task.error} />
      )}
      <Row role="status" justify="space-between">
        <View>
          <Text variant="heading">{missing > 0 ? t.missing : terms.change}</Text>
          {given !== change && <Text variant="secondary">{t.rounded(formatMoney(change))}</Text>}
        </View>
        <Amount variant="display" color={missing > 0 ? 'warning' : 'success'}>
          {formatMoney(missing || given)}
        </Amount>
      </Row>
      <Button
        size="large"
        label={missing > 0 ? t.addPayment : common.confirm}
        disabled={!canGoOn || isUnderFinger}
        loading={task.isRunning}
        onPress={goOn}
      />
    </>
  );
  return (
    <Screen
      title={t.charge}
      subtitle={`${bill.customer?.name ?? terms.anonymous} · ${terms.ecfTypes[store.getState().ecfType]}`}
      back={leave}
      footer={isPinned && outcome}
    >
      <ScannerCatcher anyLength onCode={onScan} />
      <Column gap={isRoomy ? 'xl' : 'lg'} style={isRoomy && styles.sideBySide}>
        <Column style={isRoomy && styles.sale}>
          <AmountDue
            bill={bill}
            added={added}
            disabled={task.isRunning}
            onRemove={(tender) => setAdded(added.filter((other) => other !== tender))}
          />
          {isRoomy && <Goods bill={bill} />}
        </Column>
        <Column style={isRoomy && styles.tender}>
          <MethodPicker customer={bill.customer} value={method} onChange={(next) => setEntry(entryOf(next))} />
          <TextInput
            ref={amountField}
            kind="amount"
            size="large"
            label={method === 'cash' ? t.received : terms.amount}
            error={problem ? fieldErrorText(problem) : undefined}
            {...amountInput}
          />
          {method === 'cash' && <QuickCash exact={exact} onPick={(typed) => setEntry({ ...entry, typed })} />}
          {method === 'credit' && <CreditCustomer customer={bill.customer} onPress={() => setSheet('customer')} />}
          {(method === 'card' || method === 'transfer') && (
            <TextInput kind="code" maxLength={40} label={t.reference} {...referenceInput} />
          )}
          <UsualTypeNotice customer={bill.customer} />
          {wasScanned && <Notice tone="info" message={t.scanIgnored} />}
          {!isPinned && <Section gap="md">{outcome}</Section>}
        </Column>
      </Column>
      {sheet === 'customer' && <CustomerPicker onPick={chooseCustomer} onClose={() => setSheet(null)} />}
      {sheet === 'approval' && objection?.code === 'discount_over_cap' && (
        <ApprovalSheet saleId={store.saleId} discount={objection.discount} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row' }, sale: { flex: 3 }, tender: { flex: 4 } });
