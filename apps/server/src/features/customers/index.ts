export { addCustomer, confirmCustomerTaxId, saveCustomer } from './commands';
export { confirmationValues, contactValues, saveParty } from './parties';
export { findCustomer, listCustomers, selectCustomers, selectParties, toCustomer } from './records';
