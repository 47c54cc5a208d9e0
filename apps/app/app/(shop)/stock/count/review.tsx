import { backOffice } from '@/data';
import { CountReviewScreen } from '@/features/stock';

export default backOffice('stock.write', CountReviewScreen);
