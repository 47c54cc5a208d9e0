import { backOffice } from '@/data';
import { DevicesScreen } from '@/features/team';

export default backOffice('team.manage', DevicesScreen);
