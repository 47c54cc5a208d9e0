export { closeShift, openShift } from './commands';
export { listShiftEvents, recordShiftEvent } from './events';
export { addToShift, findSellingShift, getShift, listShifts, type SellingShift, toShift } from './records';
