import { backOffice } from '@/data';
import { CustomerListScreen } from '@/features/customers';

export default backOffice('customers.write', CustomerListScreen);
