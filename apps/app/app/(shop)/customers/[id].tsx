import { backOffice } from '@/data';
import { CustomerScreen } from '@/features/customers';

export default backOffice('customers.write', CustomerScreen);
