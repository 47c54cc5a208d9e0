import { formatMoney, ITBIS_WORDS, type ItbisReport, type SummarySection, summaryOf } from '@pos/core';
import { useLanguage, useText } from '@/i18n';
import { filingsText } from '@/i18n/filings';
import { FigureTable } from './figure-table';

/** The result first, then what it is made of. */
const SECTIONS: SummarySection[] = ['settlement', 'sales', 'purchases', 'isr'];

export function ItbisSummary({ report }: { report: ItbisReport }) {
  const t = useText(filingsText);
  const wording = useLanguage() === 'es' ? 0 : 1;
  const summary = summaryOf(report);
  const { nonFiscal, rejected, unnumbered } = report.figures;
  const hasInvalid = nonFiscal.count + rejected.count + unnumbered.count > 0;
  return SECTIONS.filter((section) => summary[section].length > 0).map((section) => (
    <FigureTable
      key={section}
      title={t.sections[section]}
      description={section === 'sales' && hasInvalid ? t.stillOwed : undefined}
      period={report}
      rows={summary[section].map(({ name, tax, ...line }) => ({
        ...line,
        label: ITBIS_WORDS[name][wording],
        value: formatMoney(tax),
      }))}
    />
  ));
}
