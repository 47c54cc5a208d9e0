import { backOffice } from '@/data';
import { StatementScreen } from '@/features/accounts';

export default backOffice('customers.read', StatementScreen);
