import { guarded } from '@/data';
import { DebitNoteScreen } from '@/features/returns';

export default guarded('debitNotes.issue', DebitNoteScreen);
