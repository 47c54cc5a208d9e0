import { guarded } from '@/data';
import { ReceiptScreen } from '@/features/documents';

export default guarded('documents.read', ReceiptScreen);
