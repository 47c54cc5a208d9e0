import { backOffice } from '@/data';
import { CategoriesScreen } from '@/features/products';

export default backOffice('products.write', CategoriesScreen);
