import { guarded } from '@/data';
import { TillScreen } from '@/features/till';

export default guarded('till.use', TillScreen);
