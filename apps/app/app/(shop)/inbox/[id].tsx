import { backOffice } from '@/data';
import { ReceivedScreen } from '@/features/inbox';

export default backOffice('purchases.write', ReceivedScreen);
