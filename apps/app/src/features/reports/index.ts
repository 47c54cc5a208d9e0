export { OwnSalesScreen } from './own-sales-screen';
export { PeriodDates, useToday } from './period';
export { ReportsScreen } from './reports-screen';
export { useReport } from './use-report';
