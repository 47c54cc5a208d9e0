import { backOffice } from '@/data';
import { SupplierScreen } from '@/features/suppliers';

export default backOffice('purchases.write', SupplierScreen);
