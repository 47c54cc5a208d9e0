import { backOffice } from '@/data';
import { ShiftListScreen } from '@/features/shifts';

export default backOffice('shifts.readAll', ShiftListScreen);
