import { backOffice } from '@/data';
import { EntryScreen } from '@/features/stock';

export default backOffice('stock.read', EntryScreen);
