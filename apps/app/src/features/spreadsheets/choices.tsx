import {
  DECIMAL_MARKS,
  IMPORT_FIELDS,
  type ImportField,
  type ImportKind,
  type ImportReport,
  SHARED_FIELDS,
  SHOP_TAXES,
  stockField,
} from '@pos/core';
import { StyleSheet, View } from 'react-native';
import { termsText, useText } from '@/i18n';
import { spreadsheetsText } from '@/i18n/spreadsheets';
import { type Option, Row, Section, SegmentedInput, SelectInput, SwitchInput } from '@/ui';
import { useMainWarehouseId, useWarehouseOptions } from '../pickers';
import type { Choices } from './use-import';
import { useWording } from './wording';

interface ChoicesProps {
  kind: ImportKind;
  report: ImportReport;
  choices: Choices;
  disabled: boolean;
  onChoose(choices: Choices): void;
}

/** Only what this file leaves open, and what was already answered. */
export function Questions({ report, choices, disabled, onChoose }: ChoicesProps) {
  const [t, terms] = [useText(spreadsheetsText), useText(termsText)];
  const lacksTax = report.problems.some(({ field, value }) => field === 'tax' && value === '');
  const asks = {
    sheet: report.sheets.length > 1,
    decimal: Boolean(choices.decimal) || report.problemCodes.includes('number_ambiguous'),
    tax: Boolean(choices.tax) || lacksTax,
    round: Boolean(choices.round) || report.problemCodes.includes('too_many_decimals'),
  };
  if (!Object.values(asks).includes(true)) return null;
  return (
    <Section title={t.questions}>
      {asks.sheet && (
        <SelectInput
          label={t.sheet}
          disabled={disabled}
          options={report.sheets.map((value) => ({ value, label: value }))}
          value={report.problemCodes.includes('sheet_ambiguous') ? null : report.sheet}
          onChange={(sheet) => onChoose({ sheet, columns: null })}
        />
      )}
      {asks.decimal && (
        <SegmentedInput
          label={t.decimal}
          disabled={disabled}
          options={DECIMAL_MARKS.map((value) => ({ value, label: t.marks[value] }))}
          value={choices.decimal}
          onChange={(decimal) => onChoose({ decimal })}
        />
      )}
      {asks.tax && (
        <SegmentedInput
          label={t.defaultTax}
          disabled={disabled}
          options={SHOP_TAXES.map((value) => ({ value, label: terms.taxes[value] }))}
          value={choices.tax}
          onChange={(tax) => onChoose({ tax })}
        />
      )}
      {asks.round && (
        <SwitchInput
          label={t.round}
          helper={t.roundHelp}
          disabled={disabled}
          value={choices.round === 'true'}
          onChange={(round) => onChoose({ round: String(round) })}
        />
      )}
    </Section>
  );
}

function useFieldOptions(kind: ImportKind): Option<ImportField | null>[] {
  const [t, { label }] = [useText(spreadsheetsText), useWording()];
  const [warehouses, mainId] = [useWarehouseOptions(), useMainWarehouseId()];
  const main = warehouses.find(({ value }) => value === mainId)?.label ?? '';
  const stock = [
    { value: 'stock' as const, label: warehouses.length > 1 ? t.stockDefault(main) : t.fields.stock },
    ...warehouses.map(({ value }) => ({ value: stockField(value), label: label(stockField(value)) })),
  ];
  return [
    { value: null, label: t.ignore },
    ...IMPORT_FIELDS[kind].flatMap((value): Option<ImportField>[] =>
      value === 'stock' ? stock : [{ value, label: label(value) }],
    ),
  ];
}

export function ColumnChoices({ kind, report: { columns }, disabled, onChoose }: ChoicesProps) {
  const t = useText(spreadsheetsText);
  const options = useFieldOptions(kind);

  /** A field moves from the column that had it. */
  function assign(letter: string, chosen: ImportField | null): void {
    const isShared = chosen !== null && SHARED_FIELDS.includes(chosen);
    const fields = columns.map(({ column, field }) =>
      column === letter ? chosen : field === chosen && !isShared ? null : field,
    );
    onChoose({ columns: `${fields.join(',')},` });
  }

  return (
    <Section>
      <Row wrap gap="lg" style={styles.grid}>
        {columns
          .filter(({ heading, sample }) => heading || sample)
          .map(({ column, heading, sample, field }) => (
            <View key={column} style={styles.cell}>
              <SelectInput
                label={t.columnLabel(column, heading)}
                helper={sample ? t.sample(sample) : undefined}
                disabled={disabled}
                options={options}
                value={field}
                onChange={(chosen) => assign(column, chosen)}
              />
            </View>
          ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  cell: { flexGrow: 1, flexBasis: 260 },
});
