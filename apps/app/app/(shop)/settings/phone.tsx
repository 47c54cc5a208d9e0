import { backOffice } from '@/data';
import { PhoneScreen } from '@/features/settings';

export default backOffice('business.manage', PhoneScreen);
