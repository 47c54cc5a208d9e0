import { backOffice } from '@/data';
import { CertificationScreen } from '@/features/certification';

export default backOffice('fiscal.manage', CertificationScreen);
