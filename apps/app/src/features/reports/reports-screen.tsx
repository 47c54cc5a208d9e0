import { type Comparison, queries, SALES_VIEWS } from '@pos/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/i18n';
import { reportsText } from '@/i18n/reports';
import { Screen, Segmented } from '@/ui';
import { ShiftList } from '../shifts';
import { ExportButton } from '../spreadsheets';
import { CustomDates, PeriodTabs, periodText, usePeriod } from './period';
import { SalesReport } from './sales-report';
import { StockValue } from './stock-value';

const REPORTS = ['sales', 'shifts', 'stock'] as const;

export function ReportsScreen() {
  const t = useText(reportsText);
  const params = useLocalSearchParams<{ report?: string; by?: string }>();
  const report = REPORTS.find((name) => name === params.report) ?? 'sales';
  const by = SALES_VIEWS.find((name) => name === params.by) ?? 'day';
  const choice = usePeriod();
  const [against, setAgainst] = useState<Partial<Record<string, Comparison>>>({});
  const [warehouseId, setWarehouseId] = useState<string>();
  const { period, preset } = choice;
  const compared = period && { ...period, against: against[preset] ?? choice.against };
  const hasPeriod = report !== 'stock';

  const exports = {
    sales: compared && (
      <ExportButton
        endpoint={queries.exportSales}
        title={`${t.titles[by]} ${periodText(compared)}`}
        filters={{ ...compared, by }}
      />
    ),
    shifts: period && <ExportButton endpoint={queries.exportShifts} title={t.reports.shifts} filters={period} />,
    stock: <ExportButton endpoint={queries.exportStockValue} title={t.titles.stock} filters={{ warehouseId }} />,
  };
  return (
    <Screen
      title={t.title}
      subtitle={hasPeriod && period ? periodText(period) : undefined}
      back="/"
      actions={exports[report]}
    >
      <View style={styles.choice}>
        <Segmented
          label={t.report}
          options={REPORTS.map((value) => ({ value, label: t.reports[value] }))}
          value={report}
          onChange={(report) => router.setParams({ report })}
        />
      </View>
      {hasPeriod && <PeriodTabs {...choice} />}
      {hasPeriod && <CustomDates {...choice} />}
      {report === 'sales' && compared && (
        <SalesReport
          period={compared}
          onCompare={(chosen) => setAgainst({ ...against, [preset]: chosen })}
          view={by}
          onView={(by) => router.setParams({ by })}
        />
      )}
      {report === 'shifts' && period && <ShiftList scroll={false} filters={period} />}
      {report === 'stock' && <StockValue warehouseId={warehouseId} onWarehouse={setWarehouseId} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ choice: { maxWidth: 440 } });
