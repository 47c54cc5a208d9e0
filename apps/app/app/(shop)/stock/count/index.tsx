import { backOffice } from '@/data';
import { CountScreen } from '@/features/stock';

export default backOffice('stock.write', CountScreen);
