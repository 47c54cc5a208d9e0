export { AccountScreen } from './account-screen';
export { AccountSection } from './account-section';
export { AccountsScreen } from './accounts-screen';
export { PaymentFormScreen } from './payment-form-screen';
export { PaymentScreen } from './payment-screen';
export { SettlementsSection } from './settlements-section';
export { StatementScreen } from './statement-screen';
export { WithholdingSheet } from './withholding-sheet';
