export { findSupplierRow, getSupplier, listSuppliers, saveSupplier } from './suppliers';
