import { backOffice } from '@/data';
import { CustomerScreen } from '@/features/customers';

export default backOffice('documents.browse', CustomerScreen);
