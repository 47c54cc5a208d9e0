export { addCustomer, confirmCustomerTaxId, saveCustomer } from './commands';
export { confirmationValues, contactValues, refuseSameTaxId, saveParty } from './parties';
export { findCustomer, listCustomers, selectCustomers, selectParties, toCustomer } from './records';
