import { guarded } from '@/data';
import { PaymentFormScreen } from '@/features/accounts';

export default guarded('debts.collect', PaymentFormScreen);
