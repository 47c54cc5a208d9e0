import { backOffice } from '@/data';
import { SigningScreen } from '@/features/signing';

export default backOffice('fiscal.manage', SigningScreen);
