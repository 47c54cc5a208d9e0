import { backOffice } from '@/data';
import { PurchaseScreen } from '@/features/purchases';

export default backOffice('purchases.write', PurchaseScreen);
