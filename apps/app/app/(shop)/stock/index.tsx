import { backOffice } from '@/data';
import { StockScreen } from '@/features/stock';

export default backOffice('stock.read', StockScreen);
