import { PAPERS, type Paper } from '@pos/core';
import type { Page } from '@pos/receipts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { termsText, useText } from '@/i18n';
import { documentsText } from '@/i18n/documents';
import { Column, Notice, Segmented, spacing, useIsRoomy, useIsWide } from '@/ui';
import { PagePreview } from './page-preview';

const PREVIEWED_PAGES = 3;

/** `onPaper` is given where there is a choice of paper. */
export function PaperPreview({
  pages,
  paper,
  onPaper,
}: {
  pages: Page[];
  paper?: Paper;
  onPaper?(paper: Paper): void;
}) {
  const [t, terms] = [useText(documentsText), useText(termsText)];
  return (
    <Column role="region" aria-label={t.preview}>
      {onPaper && (
        <Segmented
          label={t.paper}
          options={PAPERS.map((value) => ({ value, label: terms.papers[value] }))}
          value={paper}
          onChange={onPaper}
        />
      )}
      {pages.length > PREVIEWED_PAGES && <Notice tone="info" message={t.firstPages(PREVIEWED_PAGES, pages.length)} />}
      {pages.slice(0, PREVIEWED_PAGES).map((page, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: a page is known by its number
        <PagePreview key={index} page={page} />
      ))}
    </Column>
  );
}

interface FactsAndPaperProps {
  preview: ReactNode;
  /** A roll is narrow enough to stand beside the facts on a tablet. */
  roll?: boolean;
  children: ReactNode;
}

/** The facts and actions beside the preview when wide, and above it on a phone. */
export function FactsAndPaper({ preview, roll, children }: FactsAndPaperProps) {
  const [isRoomy, isWide] = [useIsRoomy(), useIsWide()];
  const isBeside = roll ? isRoomy : isWide;
  return (
    <View style={[styles.halves, isBeside && styles.sideBySide]}>
      <Column style={isBeside && styles.facts}>{children}</Column>
      <View style={isBeside && styles.fill}>{preview}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 3 },
  halves: { gap: spacing.xl },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  facts: { flex: 2, minWidth: 340 },
});
