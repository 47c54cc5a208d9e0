export { BusinessesScreen } from './businesses-screen';
export { EntriesScreen } from './entries-screen';
export { FlaggedMonths } from './flags';
export { ItbisPeriodScreen } from './itbis-period-screen';
export { monthName } from './months';
export { TaxesScreen } from './taxes-screen';
