import {
  FILE_LIMITS,
  filingFileName,
  formatOfFile,
  groupThousands,
  type MonthFile,
  type MonthStanding,
  type Period,
  queries,
  XLSX,
} from '@pos/core';
import { type ReactNode, useState } from 'react';
import { currentLanguage, errorText, useText } from '@/i18n';
import { filingsText } from '@/i18n/filings';
import { saveFile } from '@/platform/files';
import type { SharedFile } from '@/platform/types';
import { Button, type IconName, Notice, Row, Section, Text, toast } from '@/ui';
import { useLongCall } from '../spreadsheets';

interface DownloadProps {
  label: string;
  /** Tells it from the same button of another file. */
  of: string;
  icon: IconName;
  variant?: 'primary' | 'secondary';
  fetchFile(): Promise<SharedFile>;
}

function Download({ label, of, icon, variant = 'secondary', fetchFile }: DownloadProps) {
  const [loading, setLoading] = useState(false);
  async function save(): Promise<void> {
    setLoading(true);
    try {
      await saveFile(await fetchFile());
    } catch (error) {
      toast(errorText(error), { tone: 'error' });
    } finally {
      setLoading(false);
    }
  }
  return <Button {...{ label, icon, variant, loading }} accessibilityLabel={`${label}: ${of}`} onPress={save} />;
}

interface FileProps {
  standing: MonthStanding;
  file: MonthFile;
  title: string;
  closingId?: string;
}

export function FileButtons({ standing: { month, taxId, records }, file, title, closingId }: FileProps) {
  const t = useText(filingsText);
  const call = useLongCall();
  const [format, isCopy] = [formatOfFile(file), file === '607'];
  const input = { month, closingId, ...(file === '607-summary' && { consumers: 'summary' as const }) };
  const text = async (): Promise<SharedFile> => ({
    // Under one name, the copy could be uploaded by mistake, and the second download would be renamed.
    name: (isCopy ? 'COPIA_' : '') + filingFileName(format, taxId, month),
    mimeType: 'text/plain',
    bytes: await call(queries[`get${format}`], input),
  });
  const sheet = async (): Promise<SharedFile> => ({
    name: `${file}-${taxId}-${month}.xlsx`,
    mimeType: XLSX,
    bytes: await call(queries[`export${format}`], { ...input, language: currentLanguage() }),
  });
  const fits = closingId !== undefined || records[file] <= FILE_LIMITS[format];
  return (
    <Row wrap>
      {fits && (
        <Download
          label={t.text}
          of={title}
          icon="tray-arrow-down"
          variant={isCopy ? 'secondary' : 'primary'}
          fetchFile={text}
        />
      )}
      <Download label={t.sheet} of={title} icon="table" fetchFile={sheet} />
    </Row>
  );
}

export function FileSection({ children, ...props }: FileProps & { children?: ReactNode }) {
  const t = useText(filingsText);
  const format = formatOfFile(props.file);
  const [count, limit] = [props.standing.records[props.file], FILE_LIMITS[format]];
  // With only small consumer invoices there are no lines, but there is a summary to file.
  const isNil = props.standing.records[format] === 0;
  return (
    <Section title={props.title} description={t.records(count)} gap="md">
      {children}
      {isNil && <Notice tone="info" title={t.nilTitle} message={t.nilFile(format)} />}
      {count > limit && <Notice tone="warning" message={t.tooMany(groupThousands(String(limit)))} />}
      {!isNil && <FileButtons {...props} />}
      {!isNil && <Text variant="secondary">{props.file === '607' ? t.notForFiling : t.prevalidate}</Text>}
    </Section>
  );
}

export function ItbisSheetButton({ from, to }: Period) {
  const t = useText(filingsText);
  const call = useLongCall();
  const fetchFile = async (): Promise<SharedFile> => ({
    name: `itbis-${from}-${to}.xlsx`,
    mimeType: XLSX,
    bytes: await call(queries.exportItbis, { from, to, language: currentLanguage() }),
  });
  return <Download label={t.sheet} of={t.tabs.itbis} icon="table" fetchFile={fetchFile} />;
}
