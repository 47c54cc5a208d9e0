import { backOffice } from '@/data';
import { AdjustScreen } from '@/features/stock';

export default backOffice('stock.write', AdjustScreen);
