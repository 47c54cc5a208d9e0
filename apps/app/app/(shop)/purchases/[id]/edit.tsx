import { backOffice } from '@/data';
import { CorrectionScreen } from '@/features/purchases';

export default backOffice('purchases.write', CorrectionScreen);
