import { backOffice } from '@/data';
import { BackupsScreen } from '@/features/settings';

export default backOffice('business.manage', BackupsScreen);
