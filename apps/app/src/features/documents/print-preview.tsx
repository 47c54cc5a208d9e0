import type { Document, Paper } from '@pos/core';
import { layOutDocument } from '@pos/receipts';
import { useMemo } from 'react';
import { useLogo } from '@/data';
import { PaperPreview } from '../handover';
import { usePublicLink } from './handover';

interface PrintPreviewProps {
  document: Document;
  paper: Paper;
  onPaper(paper: Paper): void;
}

export function PrintPreview({ document, paper, onPaper }: PrintPreviewProps) {
  const [link, logo] = [usePublicLink(document), useLogo()];
  const pages = useMemo(() => layOutDocument(document, paper, { link, logo }), [document, paper, link, logo]);
  return <PaperPreview pages={pages} paper={paper} onPaper={onPaper} />;
}
