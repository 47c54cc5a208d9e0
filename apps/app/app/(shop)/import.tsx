import { backOffice } from '@/data';
import { ImportScreen } from '@/features/spreadsheets';

export default backOffice('imports.run', ImportScreen);
