export { ContactFields } from './contact-fields';
export { CustomerListScreen } from './customer-list-screen';
export { CustomerPicker, contactLine } from './customer-picker';
export { CustomerScreen } from './customer-screen';
export { PartyForm } from './party-form';
export { useReceiptTypeOptions } from './receipt-types';
export { standingOf } from './standing';
export { TaxIdField } from './tax-id-field';
