import { type EcfType, groupThousands, queries, type TestDocument, type TestSet } from '@pos/core';
import { View } from 'react-native';
import { useBusiness, useCall } from '@/data';
import { errorText, termsText, textOf, useText } from '@/i18n';
import { certificationText } from '@/i18n/certification';
import { testSetsText } from '@/i18n/test-sets';
import { shareFile } from '@/platform/files';
import { Amount, Button, StatusChip, Text, type Tone, toast } from '@/ui';
import { RuledRow } from './ruled-row';

const FILES = { XML: queries.getTestXml, PDF: queries.getTestPdf };
const TONES: Record<TestDocument['status'], Tone> = {
  waiting: 'info',
  sending: 'warning',
  sent: 'info',
  accepted: 'success',
  conditional: 'warning',
  vouched: 'success',
  rejected: 'error',
};

const typeOf = ({ encf }: TestDocument): string => textOf(termsText).ecfTypes[encf.slice(0, 3) as EcfType] ?? '';

function totalOf({ total }: TestDocument): string {
  const [whole, cents = ''] = total.split('.');
  return `RD$${groupThousands(`${whole}.${cents.padEnd(2, '0')}`)}`;
}

function FileButton({ document: { id, encf }, format }: { document: TestDocument; format: keyof typeof FILES }) {
  const t = useText(testSetsText);
  const [call, { rnc }] = [useCall(), useBusiness()];
  async function download(): Promise<void> {
    const bytes = await call(FILES[format], { id });
    await shareFile({ name: `${rnc}${encf}.${format.toLowerCase()}`, mimeType: FILES[format].output, bytes });
  }
  return (
    <Button
      variant="text"
      icon="download"
      label={format}
      accessibilityLabel={t.download(format, encf)}
      onPress={() => download().catch((error: unknown) => toast(errorText(error)))}
    />
  );
}

export function DocumentList({ set }: { set: TestSet }) {
  const t = useText(testSetsText);
  return (
    <View>
      <Text variant="tableHead">{t.documents}</Text>
      {set.documents.map((document) => (
        <RuledRow
          key={document.id}
          end={
            <>
              {document.status === 'rejected' && <FileButton document={document} format="XML" />}
              <StatusChip
                tone={TONES[document.status]}
                label={t.statuses[document.status]}
                icon={TONES[document.status] === 'info' ? 'clock-outline' : undefined}
              />
            </>
          }
        >
          <Amount variant="strong" align="left">
            {document.encf}
          </Amount>
          <Text variant="secondary">
            {[totalOf(document), document.summarized ? t.asSummary : typeOf(document)].join(' · ')}
          </Text>
          {document.status === 'conditional' && (
            <Text color="warning">{document.messages.map(({ text }) => text).join('\n')}</Text>
          )}
        </RuledRow>
      ))}
    </View>
  );
}

/** The full E32 of each summary, which no service of DGII's takes. */
export function UploadList({ documents }: { documents: TestDocument[] }) {
  const t = useText(testSetsText);
  if (documents.length === 0) return null;
  return (
    <View>
      <Text variant="strong">{t.uploadsTitle}</Text>
      <Text variant="secondary">{t.uploads}</Text>
      {documents.map((document) => (
        <RuledRow key={document.id} end={<FileButton document={document} format="XML" />}>
          <Amount align="left">{document.encf}</Amount>
        </RuledRow>
      ))}
    </View>
  );
}

/** The first of each type, and of both kinds of E32. */
export function PrintList({ documents }: { documents: TestDocument[] }) {
  const t = useText(certificationText);
  const titleOf = (document: TestDocument): string =>
    `${typeOf(document)}${document.summarized ? `, ${t.summarized}` : ''}`;
  const firsts = documents.filter(
    (document) => documents.find((other) => titleOf(other) === titleOf(document)) === document,
  );
  return (
    <View>
      {firsts
        .sort((a, b) => a.encf.localeCompare(b.encf))
        .map((document) => (
          <RuledRow key={document.id} end={<FileButton document={document} format="PDF" />}>
            <Text variant="strong">{titleOf(document)}</Text>
            <Text variant="secondary">{document.encf}</Text>
          </RuledRow>
        ))}
    </View>
  );
}
