import { type Document, formatDateTime, formatDocumentNumber, formatMoney, queries, toCents } from '@pos/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { Pending, useBusiness, useQuery, useShop, useShopState } from '@/data';
import { termsText, useText } from '@/i18n';
import { documentsText } from '@/i18n/documents';
import { useHotkeys } from '@/platform/keyboard';
import { Amount, Column, Notice, Screen, Section, SummaryRow, Text } from '@/ui';
import { FactsAndPaper } from '../handover';
import { DocumentDetail } from './document-detail';
import { FiscalNotice } from './fiscal-status';
import { Handover, usePublicLink } from './handover';
import { PrintPreview } from './print-preview';

/** The device's own copy shows at once, offline too; the server's takes over when it arrives. */
function useDocument(id: string): { document: Document | undefined; error: unknown; retry(): void } {
  const shop = useShop();
  const unsentCount = useShopState(({ status }) => status.unsentCount);
  const [local, setLocal] = useState<{ document: Document | undefined }>();
  // biome-ignore lint/correctness/useExhaustiveDependencies: the copy changes when the queue does
  useEffect(() => {
    shop.localDocument(id).then(
      (document) => setLocal({ document }),
      () => setLocal({ document: undefined }),
    );
  }, [shop, id, unsentCount]);
  const { data, error, mutate } = useQuery(
    queries.getDocument,
    local && local.document?.number !== null ? { id } : null,
  );
  return { document: data ?? local?.document, error, retry: mutate };
}

function Receipt({ document, sold }: { document: Document; sold: string | undefined }) {
  const t = useText(documentsText);
  const terms = useText(termsText);
  const hasLink = usePublicLink(document) !== undefined;
  const { receiptPaper } = useBusiness();
  const [paper, setPaper] = useState(receiptPaper);
  const newSale = (): void => router.dismissTo('/till');
  useHotkeys(sold ? { Enter: newSale, F2: newSale } : {});

  const leadsWithChange = sold && toCents(document.change) > 0;
  const name = document.number === null ? t.receipt : formatDocumentNumber(document.number, document.type);
  return (
    <Screen
      title={sold ? t.sold : name}
      subtitle={formatDateTime(document.issuedAt)}
      back={sold ? newSale : '/'}
      primaryAction={sold ? { label: t.newSale, icon: 'plus', onPress: newSale } : undefined}
    >
      <FactsAndPaper
        roll={receiptPaper !== 'letter'}
        preview={<PrintPreview document={document} paper={paper} onPaper={setPaper} />}
      >
        {sold === 'earlier' && <Notice tone="warning" message={t.earlier} />}
        <Section gap="xs">
          <Column gap="xs" accessible>
            <Text variant="tableHead">{leadsWithChange ? terms.change : terms.total}</Text>
            <Amount variant="display" align="left" color={leadsWithChange ? 'success' : 'onSurface'}>
              {formatMoney(leadsWithChange ? document.change : document.total)}
            </Amount>
          </Column>
          {leadsWithChange && <SummaryRow label={terms.total} value={formatMoney(document.total)} />}
          {toCents(document.balance) > 0 && <SummaryRow label={t.onCredit} value={formatMoney(document.balance)} />}
          {document.encf && (
            <SummaryRow label={`${t.encf} · ${terms.ecfTypes[document.ecfType]}`} value={document.encf} />
          )}
        </Section>
        <FiscalNotice document={document} hasLink={hasLink} />
        <Handover document={document} paper={paper} fresh={sold ? 'till' : undefined} />
      </FactsAndPaper>
    </Screen>
  );
}

export function ReceiptScreen() {
  const t = useText(documentsText);
  const { id, sold } = useLocalSearchParams<{ id: string; sold?: string }>();
  const { document, error, retry } = useDocument(id);
  const isOnServer = document && (document.number !== null || document.status === 'draft');
  if (isOnServer && !sold) return <DocumentDetail key={id} document={document} />;
  if (document) return <Receipt key={id} document={document} sold={sold} />;
  return (
    <Screen title={t.receipt} back="/">
      <Pending error={error} onRetry={retry} />
    </Screen>
  );
}
