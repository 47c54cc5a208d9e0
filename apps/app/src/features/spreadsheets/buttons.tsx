import { dayOf, foldText, type ImportKind, type InputOf, type QueryName, type queries, XLSX } from '@pos/core';
import { router } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCan } from '@/data';
import { currentLanguage, errorText, useText } from '@/i18n';
import { spreadsheetsText } from '@/i18n/spreadsheets';
import { shareFile } from '@/platform/files';
import { type Action, Button, IconButton, type IconName, ListRow, Row, Sheet, toast, useIsWide } from '@/ui';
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

/** A crowded header has no room for more buttons, so they can share a row with the list's search field. */
function Beside({ field, children }: { field: ReactNode; children: ReactNode }) {
  if (!field) return children;
  return (
    <Row>
      <View style={styles.fill}>{field}</View>
      {children}
    </Row>
  );
}

export function ExportButton<E extends ExportEndpoint>({ children, ...list }: PropsWithChildren<ExportProps<E>>) {
  const [action, mayExport, isWide] = [useExport(list), useCan(list.endpoint.permission), useIsWide()];
  const button = isWide ? (
    <Button variant="secondary" {...action} />
  ) : (
    <IconButton {...action} outlined={Boolean(children)} disabled={action.loading} />
  );
  return <Beside field={children}>{mayExport && button}</Beside>;
}

/** A phone has room for one button, which offers both. */
export function ImportExportButtons({ kind, children }: PropsWithChildren<{ kind: ImportKind }>) {
  const t = useText(spreadsheetsText);
  const [mayImport, isWide] = [useCan('imports.run'), useIsWide()];
  const [isOpen, setIsOpen] = useState(false);
  const list = { endpoint: LISTS[kind].exporting, title: t.kinds[kind], filters: {} };
  const exporting = useExport(list);
  const toImport = (): void => router.push(`/import?kind=${kind}`);
  const closing = (then: () => void) => () => {
    setIsOpen(false);
    then();
  };
  if (!mayImport) return <ExportButton {...list}>{children}</ExportButton>;
  return (
    <Beside field={children}>
      {isWide ? (
        <>
          <Button variant="secondary" icon="tray-arrow-up" label={t.import} onPress={toImport} />
          <Button variant="secondary" {...exporting} />
        </>
      ) : (
        <IconButton
          outlined
          icon="swap-vertical"
          label={t.both}
          disabled={exporting.loading}
          onPress={() => setIsOpen(true)}
        />
      )}
      <Sheet visible={isOpen} title={t.both} onClose={() => setIsOpen(false)} padded={false}>
        <ListRow icon="tray-arrow-up" title={t.importLong} onPress={closing(toImport)} />
        <ListRow icon="tray-arrow-down" title={t.exportLong} onPress={closing(exporting.onPress)} />
      </Sheet>
    </Beside>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
