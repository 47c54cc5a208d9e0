import { backOffice } from '@/data';
import { ReviewScreen } from '@/features/review';

export default backOffice('sales.review', ReviewScreen);
