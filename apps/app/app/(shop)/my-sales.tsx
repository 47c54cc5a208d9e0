import { backOffice } from '@/data';
import { OwnSalesScreen } from '@/features/reports';

export default backOffice('invoices.compose', OwnSalesScreen);
