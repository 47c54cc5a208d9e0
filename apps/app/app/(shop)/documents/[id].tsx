import { guarded } from '@/data';
import { ReceiptScreen } from '@/features/documents';
import { NextSaleScanner } from '@/features/till';

export default guarded('documents.read', () => (
  <>
    <ReceiptScreen />
    <NextSaleScanner />
  </>
));
