import { formatEncf, groupThousands, type RestoredRange } from '@pos/core';
import type { ReactNode } from 'react';
import { termsText, useText } from '@/i18n';
import { backupsText } from '@/i18n/backups';
import { Notice, Section, SummaryRow } from '@/ui';

/** What the backup, the tills and DGII each know of a range. */
export function RestoredRangeSection({ range, children }: { range: RestoredRange; children?: ReactNode }) {
  const [t, { ecfTypes }] = [useText(backupsText), useText(termsText)];
  const { ecfType, unrecovered } = range;
  const encf = (number: number | null, otherwise = ''): string => (number ? formatEncf(ecfType, number) : otherwise);
  const spans = unrecovered.map(({ from, to }) => (from === to ? encf(from) : `${encf(from)} – ${encf(to)}`));
  return (
    <Section
      title={`${ecfType} · ${ecfTypes[ecfType]}`}
      description={t.rangeOf(groupThousands(String(range.start)), groupThousands(String(range.end)))}
      gap="md"
    >
      <SummaryRow label={t.inBackup} value={encf(range.backupHighest, t.noneUsed)} />
      <SummaryRow label={t.atTills} value={encf(range.tillsHighest, t.noneLater)} />
      <SummaryRow label={t.atDgii} value={encf(range.dgiiHighest, range.dgiiAsked ? t.noneLater : t.notAsked)} />
      {spans.length > 0 && (
        <Notice tone="warning" title={t.unrecovered} message={t.unrecoveredHelp(spans.join(', '))} />
      )}
      {children}
    </Section>
  );
}
