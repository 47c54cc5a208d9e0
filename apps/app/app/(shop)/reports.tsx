import { backOffice } from '@/data';
import { ReportsScreen } from '@/features/reports';

export default backOffice('reports.read', ReportsScreen);
