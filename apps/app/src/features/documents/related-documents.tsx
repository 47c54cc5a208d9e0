import { type Document, formatDateTime, formatDocumentNumber, formatMoney, isComposed, queries } from '@pos/core';
import { router } from 'expo-router';
import { useCan, usePagedQuery } from '@/data';
import { commonText, errorText, useText } from '@/i18n';
import { documentDetailText } from '@/i18n/document-detail';
import { documentTypesText } from '@/i18n/document-types';
import { Button, ListRow, Notice, Section } from '@/ui';
import { DocumentChip, numberOf, TYPE_ICONS } from './document-status';

function Offspring({ sourceId }: { sourceId: string }) {
  const [t, { types }, common] = [useText(documentDetailText), useText(documentTypesText), useText(commonText)];
  const { items, error, retry, hasMore, loadMore, loadingMore } = usePagedQuery(queries.listDocuments, { sourceId });
  if (items.length === 0 && !error) return null;
  return (
    <Section padded={false} title={t.offspring}>
      {items.map((made) => (
        <ListRow
          key={made.id}
          title={made.number === null ? types[made.type] : `${types[made.type]} ${numberOf(made)}`}
          subtitle={formatDateTime(made.issuedAt)}
          value={formatMoney(made.total)}
          trailing={<DocumentChip document={made} />}
          onPress={() => router.push(`/documents/${made.id}`)}
        />
      ))}
      {Boolean(error) && (
        <Notice tone="info" message={errorText(error)} action={{ label: common.retry, onPress: retry }} />
      )}
      {hasMore && <Button variant="text" label={t.showMore} loading={loadingMore} onPress={loadMore} />}
    </Section>
  );
}

export function RelatedDocuments({ document: { id, type, status, sources } }: { document: Document }) {
  const [t, { types }] = [useText(documentDetailText), useText(documentTypesText)];
  const mayBrowse = useCan('documents.browse');
  const mayHaveOffspring = status !== 'draft' && isComposed(type);
  return (
    <>
      {sources.length > 0 && (
        <Section padded={false} title={t.sources}>
          {sources.map((source) => (
            <ListRow
              key={source.id}
              icon={TYPE_ICONS[source.type]}
              title={`${types[source.type]} ${formatDocumentNumber(source.number, source.type)}`}
              onPress={() => router.push(`/documents/${source.id}`)}
            />
          ))}
        </Section>
      )}
      {mayBrowse && mayHaveOffspring && <Offspring sourceId={id} />}
    </>
  );
}
