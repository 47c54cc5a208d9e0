import { backOffice } from '@/data';
import { ProductScreen } from '@/features/products';

export default backOffice('products.read', ProductScreen);
