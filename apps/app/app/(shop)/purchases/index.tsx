import { backOffice } from '@/data';
import { PurchaseListScreen } from '@/features/purchases';

export default backOffice('purchases.write', PurchaseListScreen);
