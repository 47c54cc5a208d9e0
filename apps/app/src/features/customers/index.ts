export { ContactFields } from './contact-fields';
export { CustomerListScreen } from './customer-list-screen';
export { CustomerPicker } from './customer-picker';
export { CustomerScreen } from './customer-screen';
export { TaxIdField } from './tax-id-field';
