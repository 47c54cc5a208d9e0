export { CashMoveSheet } from './cash-move-sheet';
export { CloseShiftScreen } from './close-shift-screen';
export { OpenShiftScreen } from './open-shift-screen';
export { PinSheet } from './pin-sheet';
export { ShiftList } from './shift-list';
export { ShiftListScreen } from './shift-list-screen';
export { ShiftReportScreen } from './shift-report-screen';
