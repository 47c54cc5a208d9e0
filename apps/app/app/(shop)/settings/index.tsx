import { backOffice } from '@/data';
import { SettingsScreen } from '@/features/settings';

export default backOffice('business.manage', SettingsScreen);
