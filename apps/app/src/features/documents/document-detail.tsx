import { type Document, formatDateTime, isBilling, type Paper, toCents } from '@pos/core';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useBusiness, useCan, useShop } from '@/data';
import { useText } from '@/i18n';
import { documentDetailText } from '@/i18n/document-detail';
import { documentTypesText } from '@/i18n/document-types';
import { Column, Notice, Screen, useIsWide } from '@/ui';
import { SettlementsSection } from '../accounts';
import { BuyerExchange } from '../exchanges';
import { FiscalRecordButton } from '../fiscal';
import { FactsAndPaper } from '../handover';
import { ActionList, useDocumentActions } from './document-actions';
import { isCharge, numberOf } from './document-status';
import { DocumentSummarySection } from './document-summary';
import { FiscalNotice } from './fiscal-status';
import { Handover, usePublicLink } from './handover';
import { LineProgress } from './line-progress';
import { PrintPreview } from './print-preview';
import { RelatedDocuments } from './related-documents';

/** Whether the person has just issued it. The mark leaves the address, so that a reload prints no second original. */
function useIsFresh(): boolean {
  const { issued } = useLocalSearchParams<{ issued?: string }>();
  const [isFresh, setIsFresh] = useState(Boolean(issued));
  useFocusEffect(
    useCallback(() => {
      if (!issued) return;
      setIsFresh(true);
      router.setParams({ issued: undefined });
    }, [issued]),
  );
  return isFresh;
}

export function DocumentDetail({ document }: { document: Document }) {
  const [isFresh, hasLink] = [useIsFresh(), usePublicLink(document) !== undefined];
  const [t, { types }] = [useText(documentDetailText), useText(documentTypesText)];
  const [isWide, mayBrowse, shop, { receiptPaper }] = [
    useIsWide(),
    useCan('documents.browse'),
    useShop(),
    useBusiness(),
  ];
  const { type, status, voided } = document;
  const isDraft = status === 'draft';
  // What is made away from the till is read on a sheet, not on a roll.
  const [paper, setPaper] = useState<Paper>(document.shiftId ? receiptPaper : 'letter');
  const { main, others, outcome } = useDocumentActions(document);
  const toTill = { label: t.backToTill, onPress: () => router.dismissTo('/till') };

  const standing = (
    <>
      <DocumentSummarySection document={document} today={shop.now()} />
      {isDraft && <Notice tone="info" message={t.isDraft} />}
      {voided && <Notice tone="warning" message={t.voidedBy(voided.byName, formatDateTime(voided.at))} />}
      {isBilling(type) && !isDraft && <FiscalNotice document={document} hasLink={hasLink} />}
      <FiscalRecordButton document={document} />
    </>
  );
  const course = (
    <>
      <LineProgress document={document} />
      {isCharge(document) && (
        <SettlementsSection
          entryId={document.id}
          debtorId={toCents(document.balance) > 0 ? document.customerId : null}
        />
      )}
      <BuyerExchange document={document} />
      <RelatedDocuments document={document} />
    </>
  );
  const preview = <PrintPreview document={document} paper={paper} onPaper={setPaper} />;
  return (
    <Screen
      title={numberOf(document)}
      subtitle={`${types[type]} · ${formatDateTime(document.issuedAt)}`}
      back={mayBrowse ? '/documents' : '/'}
      footer={outcome}
      primaryAction={isFresh && !mayBrowse ? toTill : main}
    >
      <FactsAndPaper
        preview={
          <Column>
            {isWide && course}
            {preview}
          </Column>
        }
      >
        {standing}
        {!isDraft && (
          <Handover key={document.encf} document={document} paper={paper} fresh={isFresh ? 'office' : undefined} />
        )}
        {!isWide && course}
        <ActionList actions={others} />
      </FactsAndPaper>
    </Screen>
  );
}
