import { backOffice } from '@/data';
import { AccountScreen } from '@/features/accounts';

export default backOffice('customers.read', AccountScreen);
