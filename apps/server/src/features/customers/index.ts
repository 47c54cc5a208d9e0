export { addCustomer, saveCustomer } from './commands';
export { addDebt, findCustomer, listCustomers, selectCustomers, toCustomer } from './records';
