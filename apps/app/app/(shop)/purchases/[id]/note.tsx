import { backOffice } from '@/data';
import { NewNoteScreen } from '@/features/purchases';

export default backOffice('purchases.write', NewNoteScreen);
