import { backOffice } from '@/data';
import { TransferScreen } from '@/features/stock';

export default backOffice('stock.write', TransferScreen);
