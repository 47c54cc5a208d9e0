import { type Document, dayOf, formatDay, formatMoney, formatTaxId, isBilling, toCents } from '@pos/core';
import { useShopState } from '@/data';
import { termsText, useText } from '@/i18n';
import { documentDetailText } from '@/i18n/document-detail';
import { documentTypesText } from '@/i18n/document-types';
import { documentsText } from '@/i18n/documents';
import { returnsText } from '@/i18n/returns';
import { Amount, Column, Divider, Row, Section, StatusChip, SummaryRow, Text } from '@/ui';
import { DocumentChip, isCharge } from './document-status';

function Credited({ document: { modifies, payments, balance } }: { document: Document }) {
  const [t, returns, { methods }] = [useText(documentDetailText), useText(returnsText), useText(termsText)];
  if (!modifies) return null;
  const part = (label: string, amount: string) =>
    toCents(amount) > 0 && <SummaryRow emphasis="strong" label={label} value={formatMoney(amount)} />;
  const remarks = [modifies.restocked ? t.restocked : t.notRestocked, modifies.late && t.late];
  return (
    <>
      {part(returns.debtLowered, modifies.debtLowered)}
      {part(t.refundedBy(methods[payments[0]?.method ?? 'cash']), modifies.refunded)}
      {part(returns.kept, modifies.kept)}
      {balance !== modifies.kept && <SummaryRow label={t.unspent} value={formatMoney(balance)} />}
      <Text variant="secondary">{remarks.filter(Boolean).join('\n')}</Text>
    </>
  );
}

function Referred({ document: { reference, ecfIssuedOn } }: { document: Document }) {
  const t = useText(documentDetailText);
  if (!reference) return null;
  const { kind, ncf, issuedOn, reason } = reference;
  return (
    <>
      {ncf && <SummaryRow label={t.references[kind]} detail={t.issuedOn(formatDay(issuedOn))} value={ncf} />}
      {ecfIssuedOn && <SummaryRow label={t.ecfIssuedOn} value={formatDay(ecfIssuedOn)} />}
      {reason && <Text variant="secondary">{`${t.reason}: ${reason}`}</Text>}
      {kind === 'paper' && <Text variant="secondary">{t.paperStays}</Text>}
    </>
  );
}

/** The amount first, then who, when and where. */
export function DocumentSummarySection({ document, today }: { document: Document; today: Date }) {
  const [t, names, terms] = [useText(documentDetailText), useText(documentTypesText), useText(termsText)];
  const { encf } = useText(documentsText);
  const warehouse = useShopState(({ warehouses }) =>
    warehouses.values().length > 1 ? warehouses.get(document.warehouseId ?? '')?.name : undefined,
  );
  const { type, status, buyer, dueOn, balance, change } = document;
  const isSale = isCharge(document);
  const isOwed = isSale && toCents(balance) > 0;
  const methods = [...new Set(document.payments.map(({ method }) => terms.methods[method]))];
  const isPending = isBilling(type) ? isOwed : status === 'confirmed';
  return (
    <Section gap="xs">
      <Column gap="xs" accessible>
        <Row justify="space-between">
          <Text variant="tableHead">{terms.total}</Text>
          {(!isBilling(type) || status === 'draft') && <DocumentChip document={document} />}
          {isSale && !isOwed && <StatusChip tone="success" label={t.paid} />}
        </Row>
        <Amount variant="display" align="left">
          {formatMoney(document.total)}
        </Amount>
      </Column>
      {isOwed && <SummaryRow emphasis="strong" label={t.owed} value={formatMoney(balance)} />}
      {toCents(change) > 0 && <SummaryRow label={terms.change} value={formatMoney(change)} />}
      <Credited document={document} />
      <Column gap="sm">
        <Divider />
        <Column gap="xs">
          {(buyer || type !== 'expense') && (
            <SummaryRow
              label={type === 'expense' ? t.supplier : terms.customer}
              detail={buyer?.taxId ? formatTaxId(buyer.taxId) : buyer?.foreignId}
              value={buyer?.name ?? terms.anonymous}
            />
          )}
          {document.encf && (
            <SummaryRow label={`${encf} · ${terms.ecfTypes[document.ecfType]}`} value={document.encf} />
          )}
          {isSale && methods.length > 0 && <SummaryRow label={t.paidBy} value={methods.join(', ')} />}
          <Referred document={document} />
          {dueOn && type !== 'delivery' && (
            <SummaryRow
              label={names.dueOn[isBilling(type) ? 'invoice' : type]}
              value={formatDay(dueOn)}
              color={isPending && dueOn < dayOf(today) ? 'error' : undefined}
            />
          )}
          {warehouse && type !== 'debit_note' && type !== 'expense' && (
            <SummaryRow label={names.warehouse} value={warehouse} />
          )}
          <SummaryRow label={t.seller} value={document.sellerName} />
        </Column>
      </Column>
    </Section>
  );
}
