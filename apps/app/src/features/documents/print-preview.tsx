import { type Document, PAPERS, type Paper } from '@pos/core';
import { layOutDocument } from '@pos/receipts';
import { useMemo } from 'react';
import { useLogo } from '@/data';
import { termsText, useText } from '@/i18n';
import { documentsText } from '@/i18n/documents';
import { Column, Notice, Segmented } from '@/ui';
import { usePublicLink } from './handover';
import { PagePreview } from './page-preview';

const PREVIEWED_PAGES = 3;

interface PrintPreviewProps {
  document: Document;
  paper: Paper;
  onPaper(paper: Paper): void;
}

export function PrintPreview({ document, paper, onPaper }: PrintPreviewProps) {
  const [t, terms] = [useText(documentsText), useText(termsText)];
  const [link, logo] = [usePublicLink(document), useLogo()];
  const pages = useMemo(() => layOutDocument(document, paper, { link, logo }), [document, paper, link, logo]);
  return (
    <Column role="region" aria-label={t.preview}>
      <Segmented
        label={t.paper}
        options={PAPERS.map((value) => ({ value, label: terms.papers[value] }))}
        value={paper}
        onChange={onPaper}
      />
      {pages.slice(0, PREVIEWED_PAGES).map((page, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: a page is known by its number
        <PagePreview key={index} page={page} />
      ))}
      {pages.length > PREVIEWED_PAGES && <Notice tone="info" message={t.morePages(pages.length - PREVIEWED_PAGES)} />}
    </Column>
  );
}
