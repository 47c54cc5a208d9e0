import { backOffice } from '@/data';
import { NewBusinessScreen } from '@/features/settings';

export default backOffice('business.manage', NewBusinessScreen);
