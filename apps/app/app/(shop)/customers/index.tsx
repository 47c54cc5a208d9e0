import { backOffice } from '@/data';
import { CustomerListScreen } from '@/features/customers';

export default backOffice('documents.browse', CustomerListScreen);
