import { guarded } from '@/data';
import { DocumentListScreen } from '@/features/documents';

export default guarded('documents.read', DocumentListScreen);
