import { backOffice } from '@/data';
import { FiscalScreen } from '@/features/settings';

export default backOffice('fiscal.manage', FiscalScreen);
