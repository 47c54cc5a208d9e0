import { guarded } from '@/data';
import { EditorScreen } from '@/features/editor';

export default guarded('invoices.compose', EditorScreen);
