export { saveCategory, toCategory } from './categories';
export { COST_COLUMN, listProducts, productsForSale, saveProduct, toProduct } from './products';
