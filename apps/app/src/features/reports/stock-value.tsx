import { formatMoney, groupThousands, queries } from '@pos/core';
import { Pending } from '@/data';
import { termsText, useText } from '@/i18n';
import { reportsText } from '@/i18n/reports';
import { EmptyState, Notice, Section, SelectInput, Text } from '@/ui';
import { useWarehouseOptions } from '../pickers';
import { countText, Figure, Figures, moneyColumn, NONE } from './figures';
import { ReportList } from './report-list';
import { useReport } from './use-report';

interface StockValueProps {
  warehouseId: string | undefined;
  onWarehouse(id: string | undefined): void;
}

export function StockValue({ warehouseId, onWarehouse }: StockValueProps) {
  const [t, terms, warehouses] = [useText(reportsText), useText(termsText), useWarehouseOptions()];
  const { data, error, mutate } = useReport(queries.getStockValue, { warehouseId });
  if (!data) return <Pending error={error} onRetry={mutate} />;
  const { inStock, uncosted, negative } = data.counts;
  const warnings = [uncosted > 0 && t.stock.uncosted(uncosted), negative > 0 && t.stock.negative(negative)].filter(
    Boolean,
  );
  return (
    <>
      <Section>
        <Figures>
          <Figure large label={t.titles.stock} value={formatMoney(data.value)}>
            <Text variant="secondary">{t.stock.basis}</Text>
          </Figure>
          <Figure label={t.stock.products} value={countText(inStock)} />
        </Figures>
        {warehouses.length > 1 && (
          <SelectInput
            label={t.stock.warehouse}
            options={[{ value: '', label: terms.all }, ...warehouses]}
            value={warehouseId ?? ''}
            onChange={(id) => onWarehouse(id || undefined)}
          />
        )}
      </Section>
      {warnings.length > 0 && <Notice tone="warning" message={warnings.join(' ')} />}
      <ReportList
        label={t.titles.stock}
        items={data.rows}
        rest={data.rest}
        keyOf={({ productId }) => productId}
        wordsOf={({ name, sku, category }) => [name, sku, category]}
        columns={[
          { title: t.views.product, flex: 2.4, cell: ({ name }) => name },
          { title: t.stock.category, flex: 1.4, cell: ({ category }) => category },
          { title: t.stock.qty, numeric: true, cell: ({ qty }) => groupThousands(qty) },
          moneyColumn(t.stock.cost, 'unitCost'),
          moneyColumn(t.stock.value, 'value'),
        ]}
        row={({ name, qty, unitCost, value }) => ({
          title: name,
          subtitle: `${groupThousands(qty)} × ${unitCost ? formatMoney(unitCost) : t.stock.noCost}`,
          value: value ? formatMoney(value) : NONE,
        })}
        empty={<EmptyState icon="warehouse" title={t.stock.empty} message={t.stock.emptyHelp} />}
      />
    </>
  );
}
