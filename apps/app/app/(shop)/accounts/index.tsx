import { backOffice } from '@/data';
import { AccountsScreen } from '@/features/accounts';

export default backOffice('accounts.manage', AccountsScreen);
