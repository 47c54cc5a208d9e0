export { closeShift, openShift } from './commands';
export { listDrawers, moveInDrawer } from './drawers';
export { listShiftEvents, recordShiftEvent } from './events';
export { addToShift, findSellingShift, getShift, listShifts, type SellingShift, toShift } from './records';
