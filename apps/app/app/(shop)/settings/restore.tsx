import { backOffice } from '@/data';
import { RestoreScreen } from '@/features/settings';

export default backOffice('fiscal.manage', RestoreScreen);
