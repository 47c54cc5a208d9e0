import { guarded } from '@/data';
import { FindUpgradableScreen } from '@/features/returns';

export default guarded('ecf.upgrade', FindUpgradableScreen);
