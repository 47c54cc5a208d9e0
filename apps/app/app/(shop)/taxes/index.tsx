import { backOffice } from '@/data';
import { TaxesScreen } from '@/features/filings';

export default backOffice('reports.read', TaxesScreen);
