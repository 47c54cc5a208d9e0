import { backOffice } from '@/data';
import { MovesScreen } from '@/features/stock';

export default backOffice('stock.read', MovesScreen);
