export { CategoriesScreen, useCategoryOptions } from './categories';
export { ProductListScreen } from './product-list-screen';
export { ProductScreen } from './product-screen';
export { RepriceScreen } from './reprice-screen';
