import { backOffice } from '@/data';
import { InboxScreen } from '@/features/inbox';

export default backOffice('purchases.write', InboxScreen);
