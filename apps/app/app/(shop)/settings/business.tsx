import { backOffice } from '@/data';
import { BusinessScreen } from '@/features/settings';

export default backOffice('business.manage', BusinessScreen);
