import { backOffice } from '@/data';
import { ProductListScreen } from '@/features/products';

export default backOffice('products.read', ProductListScreen);
