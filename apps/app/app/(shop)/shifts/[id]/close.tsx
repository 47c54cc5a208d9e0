import { guarded } from '@/data';
import { CloseTillScreen } from '@/features/till';

export default guarded('till.use', CloseTillScreen);
