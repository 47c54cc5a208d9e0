import { backOffice } from '@/data';
import { DgiiScreen } from '@/features/fiscal';

export default backOffice('fiscal.follow', DgiiScreen);
