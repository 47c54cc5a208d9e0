import { guarded } from '@/data';
import { CloseShiftScreen } from '@/features/shifts';

export default guarded('till.use', CloseShiftScreen);
