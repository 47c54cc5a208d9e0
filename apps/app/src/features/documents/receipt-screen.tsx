import { type Document, formatDateTime, formatDocumentNumber, formatMoney, PAPERS, queries, toCents } from '@pos/core';
import { layOutDocument } from '@pos/receipts';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pending, useBusiness, useLogo, useQuery, useShop, useShopState } from '@/data';
import { termsText, useText } from '@/i18n';
import { documentsText } from '@/i18n/documents';
import { useHotkeys } from '@/platform/keyboard';
import { Amount, Column, Notice, Screen, Section, Segmented, SummaryRow, spacing, Text, useIsWide } from '@/ui';
import { FiscalNotice } from './fiscal-status';
import { Handover, usePublicLink } from './handover';
import { PagePreview } from './page-preview';

const PREVIEWED_PAGES = 3;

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
  const isWide = useIsWide();
  const link = usePublicLink(document);
  const [paper, setPaper] = useState(useBusiness().receiptPaper);
  const logo = useLogo();
  const pages = useMemo(() => layOutDocument(document, paper, { link, logo }), [document, paper, link, logo]);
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
      <View style={[styles.halves, isWide && styles.sideBySide]}>
        <Column style={isWide && styles.facts}>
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
          <FiscalNotice document={document} hasLink={link !== undefined} />
          <Handover document={document} paper={paper} isFresh={Boolean(sold)} />
        </Column>
        <Column role="region" aria-label={t.preview} style={isWide && styles.fill}>
          <Segmented
            label={t.paper}
            options={PAPERS.map((value) => ({ value, label: terms.papers[value] }))}
            value={paper}
            onChange={setPaper}
          />
          {pages.slice(0, PREVIEWED_PAGES).map((page, index) => (
            // biome-ignore lint/suspicious/noArrayIndexKey: a page is known by its number
            <PagePreview key={index} page={page} />
          ))}
          {pages.length > PREVIEWED_PAGES && (
            <Notice tone="info" message={t.morePages(pages.length - PREVIEWED_PAGES)} />
          )}
        </Column>
      </View>
    </Screen>
  );
}

export function ReceiptScreen() {
  const t = useText(documentsText);
  const { id, sold } = useLocalSearchParams<{ id: string; sold?: string }>();
  const { document, error, retry } = useDocument(id);
  if (document) return <Receipt key={id} document={document} sold={sold} />;
  return (
    <Screen title={t.receipt} back="/">
      <Pending error={error} onRetry={retry} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  halves: { gap: spacing.xl },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  facts: { width: 440 },
});
