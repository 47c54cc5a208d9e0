import { guarded } from '@/data';
import { FindInvoiceScreen } from '@/features/returns';

export default guarded('creditNotes.issue', FindInvoiceScreen);
