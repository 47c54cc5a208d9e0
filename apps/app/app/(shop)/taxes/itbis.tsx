import { backOffice } from '@/data';
import { ItbisPeriodScreen } from '@/features/filings';

export default backOffice('reports.read', ItbisPeriodScreen);
