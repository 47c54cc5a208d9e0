import { COMPOSED_TYPES } from '@pos/core';
import { type Href, router } from 'expo-router';
import { useBusiness, useCan } from '@/data';
import { useText } from '@/i18n';
import { documentListText } from '@/i18n/document-list';
import { documentTypesText } from '@/i18n/document-types';
import { editorText } from '@/i18n/editor';
import { ListRow, Sheet } from '@/ui';
import { useMayTakeReturns } from '../returns';
import { TYPE_ICONS } from './document-status';

export function NewDocumentSheet({ customerId, onClose }: { customerId: string; onClose(): void }) {
  const [t, { types }] = [useText(documentListText), useText(documentTypesText)];
  const [composes, takesReturns] = [useCan('invoices.compose'), useMayTakeReturns()];
  const { paper } = useText(editorText);
  const isFiscal = useBusiness().certStatus === 'authorized';
  function go(href: Href): void {
    onClose();
    router.push(href);
  }
  return (
    <Sheet visible title={t.new} padded={false} onClose={onClose}>
      {composes &&
        COMPOSED_TYPES.map((type) => (
          <ListRow
            key={type}
            icon={TYPE_ICONS[type]}
            title={types[type]}
            subtitle={t.purposes[type]}
            onPress={() => go(`/documents/new?type=${type}${customerId && `&customer=${customerId}`}`)}
          />
        ))}
      {takesReturns && (
        <ListRow
          icon={TYPE_ICONS.credit_note}
          title={types.credit_note}
          subtitle={t.newReturn}
          onPress={() => go('/returns')}
        />
      )}
      {composes && isFiscal && (
        <ListRow
          icon="file-sign"
          title={paper}
          subtitle={t.newPaper}
          onPress={() => go('/documents/new?type=invoice&paper=1')}
        />
      )}
    </Sheet>
  );
}
