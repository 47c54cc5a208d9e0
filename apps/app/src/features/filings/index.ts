export { BusinessesScreen } from './businesses-screen';
export { EntriesScreen } from './entries-screen';
export { FlaggedMonths } from './flags';
export { ItbisPeriodScreen } from './itbis-period-screen';
export { TaxesScreen } from './taxes-screen';
