import { backOffice } from '@/data';
import { SupplierListScreen } from '@/features/suppliers';

export default backOffice('purchases.write', SupplierListScreen);
