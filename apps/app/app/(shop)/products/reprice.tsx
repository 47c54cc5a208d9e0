import { backOffice } from '@/data';
import { RepriceScreen } from '@/features/products';

export default backOffice('products.write', RepriceScreen);
