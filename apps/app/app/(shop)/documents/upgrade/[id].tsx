import { guarded } from '@/data';
import { UpgradeScreen } from '@/features/returns';

export default guarded('ecf.upgrade', UpgradeScreen);
