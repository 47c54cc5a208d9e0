import { dayOf, foldText, type ImportKind, type InputOf, type QueryName, type queries, XLSX } from '@pos/core';
import { router } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCan } from '@/data';
import { currentLanguage, errorText, useText } from '@/i18n';
import { spreadsheetsText } from '@/i18n/spreadsheets';
import { shareFile } from '@/platform/files';
import {
  type Action,
  Button,
  Column,
  IconButton,
  type IconName,
  ListRow,
  Row,
  Sheet,
  ToolButton,
  toast,
  useIsRoomy,
} from '@/ui';
import { LISTS, useLongCall } from './calls';

type ExportEndpoint = Extract<(typeof queries)[QueryName], { method: 'GET'; output: typeof XLSX }>;

interface ExportProps<E extends ExportEndpoint> {
  endpoint: E;
  /** Names the file. */
  title: string;
  /** Those of the list on screen. */
  filters: InputOf<E>;
}

export function useExport<E extends ExportEndpoint>({
  endpoint,
  title,
  filters,
}: ExportProps<E>): Action & { icon: IconName } {
  const t = useText(spreadsheetsText);
  const call = useLongCall();
  const [loading, setLoading] = useState(false);
  async function run(): Promise<void> {
    setLoading(true);
    try {
      const bytes = (await call(endpoint, { ...filters, language: currentLanguage() })) as Uint8Array;
      const name = `${foldText(title).replace(/\W+/g, '-')}-${dayOf(new Date())}.xlsx`;
      await shareFile({ name, mimeType: XLSX, bytes });
    } catch (error) {
      toast(errorText(error), { tone: 'error' });
    } finally {
      setLoading(false);
    }
  }
  return { label: t.export, icon: 'tray-arrow-down', loading, onPress: () => void run() };
}

/** A list's tools: its search, its filter and its buttons in a row. On a phone the filter has a row of its own. */
function Beside({ field, filter, children }: { field: ReactNode; filter?: ReactNode; children: ReactNode }) {
  const isRoomy = useIsRoomy();
  if (!field) return children;
  return (
    <Column gap="md">
      <Row>
        <View style={styles.fill}>{field}</View>
        {isRoomy && filter && <View style={styles.filter}>{filter}</View>}
        {children}
      </Row>
      {!isRoomy && filter}
    </Column>
  );
}

/** It stands at the end of the row of the search field that it is given, and of that list's `filter`. */
export function ExportButton<E extends ExportEndpoint>({
  children,
  filter,
  ...list
}: PropsWithChildren<ExportProps<E> & { filter?: ReactNode }>) {
  const [action, mayExport] = [useExport(list), useCan(list.endpoint.permission)];
  return (
    <Beside field={children} filter={filter}>
      {mayExport && <ToolButton {...action} outlined={Boolean(children)} />}
    </Beside>
  );
}

/** Undefined for those who may not import. */
export function useImportAction(kind: ImportKind): Action | undefined {
  const [{ importLong }, mayImport] = [useText(spreadsheetsText), useCan('imports.run')];
  return mayImport
    ? { label: importLong, icon: 'tray-arrow-up', onPress: () => router.push(`/import?kind=${kind}`) }
    : undefined;
}

/** A phone has room for one button, which offers both. */
export function ImportExportButtons({ kind, children }: PropsWithChildren<{ kind: ImportKind }>) {
  const t = useText(spreadsheetsText);
  const [importing, isRoomy] = [useImportAction(kind), useIsRoomy()];
  const [isOpen, setIsOpen] = useState(false);
  const list = { endpoint: LISTS[kind].exporting, title: t.kinds[kind], filters: {} };
  const exporting = useExport(list);
  const closing = (then: () => void) => () => {
    setIsOpen(false);
    then();
  };
  if (!importing) return <ExportButton {...list}>{children}</ExportButton>;
  return (
    <Beside field={children}>
      {isRoomy ? (
        <>
          <Button variant="secondary" {...importing} label={t.import} />
          <Button variant="secondary" {...exporting} />
        </>
      ) : (
        <IconButton
          outlined
          icon="file-excel-outline"
          label={t.both}
          disabled={exporting.loading}
          onPress={() => setIsOpen(true)}
        />
      )}
      <Sheet visible={isOpen} title={t.both} onClose={() => setIsOpen(false)} padded={false}>
        <ListRow icon="tray-arrow-up" title={importing.label} onPress={closing(importing.onPress)} />
        <ListRow icon="tray-arrow-down" title={t.exportLong} onPress={closing(exporting.onPress)} />
      </Sheet>
    </Beside>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, filter: { width: 290 } });
