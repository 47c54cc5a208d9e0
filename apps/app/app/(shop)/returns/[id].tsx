import { guarded } from '@/data';
import { CreditNoteScreen } from '@/features/returns';

export default guarded('creditNotes.issue', CreditNoteScreen);
