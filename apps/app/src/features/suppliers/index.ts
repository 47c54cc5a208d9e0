export { SupplierInput } from './supplier-input';
export { SupplierListScreen } from './supplier-list-screen';
export { SupplierScreen } from './supplier-screen';
