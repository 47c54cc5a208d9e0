export { closeShift, openShift } from './commands';
export { addToShift, findSellingShift, getShift, type SellingShift, toShift } from './records';
