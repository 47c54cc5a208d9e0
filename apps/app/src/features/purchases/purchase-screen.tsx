import { formatMoney, mapFigures, type Purchase, toCents } from '@pos/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SettlementsSection } from '@/features/accounts';
import { useText } from '@/i18n';
import { purchasesText } from '@/i18n/purchases';
import { Button, Column, Notice, Row, Screen, SummaryRow } from '@/ui';
import { IssuedEcf, IssuedWithholdings } from './issued-sections';
import { Facts, History, Lines, Notes } from './purchase-sections';
import { Totals } from './totals';
import { useIsPageWide } from './use-is-page-wide';
import { VoidSheet } from './void-sheet';
import { WithPurchase } from './with-purchase';
import { kindName } from './wording';

function Detail({ purchase }: { purchase: Purchase }) {
  const t = useText(purchasesText);
  const isPageWide = useIsPageWide();
  const [isVoiding, setIsVoiding] = useState(false);
  const { id, supplier, balance, voided, ecf } = purchase;
  const isNote = purchase.kind === 'credit_note';
  const isOpen = toCents(balance) > 0;
  const go = (path: string) => (): void => router.push(`/purchases/${id}/${path}`);
  const pay = (): void => router.push(`/accounts/${supplier.id}/pay?entry=${id}`);

  const totals = (
    <Totals figures={mapFigures(purchase, toCents)}>
      {isOpen && <SummaryRow emphasis="strong" label={isNote ? t.unspent : t.balance} value={formatMoney(balance)} />}
    </Totals>
  );
  const actions = !voided && (
    <Row wrap>
      <Button variant="secondary" icon="pencil-outline" label={t.correct} onPress={go('edit')} style={styles.action} />
      {!isNote && !ecf && (
        <Button variant="secondary" icon="undo-variant" label={t.addNote} onPress={go('note')} style={styles.action} />
      )}
      <Button
        variant="text"
        color="error"
        icon="cancel"
        label={t.void}
        onPress={() => setIsVoiding(true)}
        style={styles.action}
      />
    </Row>
  );
  const [facts, lines] = [<Facts key="facts" purchase={purchase} />, <Lines key="lines" purchase={purchase} />];
  const related = (
    <>
      <SettlementsSection entryId={id} />
      <Notes purchase={purchase} />
    </>
  );
  return (
    <Screen
      title={`${kindName(purchase)} ${purchase.label}`}
      back="/purchases"
      primaryAction={isOpen && !isNote ? { label: t.pay, icon: 'cash', onPress: pay } : undefined}
    >
      {voided && <Notice tone="warning" icon="cancel" message={t.voided} />}
      {isPageWide ? (
        <Row gap="lg" style={styles.columns}>
          <Column style={styles.main}>
            <IssuedEcf purchase={purchase} />
            {facts}
            {lines}
            {related}
          </Column>
          <Column style={styles.aside}>
            {totals}
            <IssuedWithholdings purchase={purchase} />
            {actions}
            <History purchase={purchase} />
          </Column>
        </Row>
      ) : (
        <>
          <IssuedEcf purchase={purchase} />
          {totals}
          <IssuedWithholdings purchase={purchase} />
          {facts}
          {lines}
          {actions}
          {related}
          <History purchase={purchase} />
        </>
      )}
      {isVoiding && <VoidSheet purchase={purchase} onClose={() => setIsVoiding(false)} />}
    </Screen>
  );
}

export function PurchaseScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithPurchase id={id}>{(purchase) => <Detail purchase={purchase} />}</WithPurchase>;
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
  main: { flex: 1 },
  aside: { width: 320 },
  action: { flexGrow: 1 },
});
