import { backOffice } from '@/data';
import { TeamScreen } from '@/features/team';

export default backOffice('team.manage', TeamScreen);
