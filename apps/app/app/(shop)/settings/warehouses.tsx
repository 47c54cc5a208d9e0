import { backOffice } from '@/data';
import { PlacesScreen } from '@/features/settings';

export default backOffice('business.manage', PlacesScreen);
