import { backOffice } from '@/data';
import { EntryListScreen } from '@/features/stock';

export default backOffice('stock.read', EntryListScreen);
