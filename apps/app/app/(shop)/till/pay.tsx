import { guarded } from '@/data';
import { PaymentScreen } from '@/features/till';

export default guarded('till.use', PaymentScreen);
