export { addCustomer, saveCustomer } from './commands';
export { findCustomer, listCustomers, selectCustomers, toCustomer } from './records';
