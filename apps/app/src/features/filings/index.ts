export { BusinessesScreen } from './businesses-screen';
export { EntriesScreen } from './entries-screen';
export { ItbisPeriodScreen } from './itbis-period-screen';
export { TaxesScreen } from './taxes-screen';
