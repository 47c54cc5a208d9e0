import { defineText } from './text';

export const reportsText = defineText({
  es: {
    title: 'Ventas por día',
    period: 'Período',
    periods: { today: 'Hoy', month: 'Este mes', lastMonth: 'Mes pasado', custom: 'Otras fechas' },
    from: 'Desde',
    to: 'Hasta',
    day: 'Día',
    sales: 'Ventas',
    sold: 'Total vendido',
    share: 'Comparación',
    count: (count: number) => (count === 1 ? '1 venta' : `${count} ventas`),
    empty: 'No hubo ventas en este período',
    emptyHelp: 'Elija otras fechas.',
  },
  en: {
    title: 'Sales by day',
    period: 'Period',
    periods: { today: 'Today', month: 'This month', lastMonth: 'Last month', custom: 'Other dates' },
    from: 'From',
    to: 'To',
    day: 'Day',
    sales: 'Sales',
    sold: 'Total sold',
    share: 'Comparison',
    count: (count) => (count === 1 ? '1 sale' : `${count} sales`),
    empty: 'There were no sales in this period',
    emptyHelp: 'Choose other dates.',
  },
});
