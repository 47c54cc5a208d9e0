import { backOffice } from '@/data';
import { NewPurchaseScreen } from '@/features/purchases';

export default backOffice('purchases.write', NewPurchaseScreen);
