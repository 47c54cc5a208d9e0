export { saveCategory, toCategory } from './categories';
export { COST_COLUMN, listProducts, productColumns, productsForSale, saveProduct, toProduct } from './products';
