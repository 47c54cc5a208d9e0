import { backOffice } from '@/data';
import { EntriesScreen } from '@/features/filings';

export default backOffice('reports.read', EntriesScreen);
