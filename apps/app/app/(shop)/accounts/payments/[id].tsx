import { guarded } from '@/data';
import { PaymentScreen } from '@/features/accounts';

export default guarded('debts.collect', PaymentScreen);
