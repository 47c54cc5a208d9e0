import { backOffice } from '@/data';
import { BusinessesScreen } from '@/features/filings';

export default backOffice('reports.read', BusinessesScreen);
