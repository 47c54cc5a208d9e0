import {
  formatDay,
  formatMoney,
  INBOX_TRAYS,
  type InboxSummary,
  type InboxTray,
  MAX_ECF_BYTES,
  queries,
  toCents,
} from '@pos/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { Pending, useCall, usePagedQuery, useQuery, useSearch, useTask } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { inboxText } from '@/i18n/inbox';
import { purchasesText } from '@/i18n/purchases';
import { pickFile } from '@/platform/files';
import { DataList, EmptyState, Notice, Screen, SearchField, Tabs, toast } from '@/ui';
import { StateChip } from './state-chip';

const totalOf = ({ ecfType, total }: InboxSummary): string =>
  formatMoney(toCents(total) * (ecfType === 'E34' ? -1 : 1));

export function InboxScreen() {
  const [t, names] = [useText(inboxText), useText(purchasesText)];
  const [terms, common] = [useText(termsText), useText(commonText)];
  const [call, uploading] = [useCall(), useTask()];
  const { typed, setTyped, search } = useSearch();
  const [tray, setTray] = useState<InboxTray>('waiting');
  const list = usePagedQuery(queries.listInbox, { search, tray });
  const counts: Partial<Record<InboxTray, number>> = useQuery(queries.countInbox, {}).data ?? {};
  const trays = INBOX_TRAYS.map((value) => ({
    value,
    label: counts[value] ? `${t.trays[value]} (${counts[value]})` : t.trays[value],
  }));

  async function upload(): Promise<void> {
    const picked = await pickFile();
    if (!picked) return;
    if (picked.bytes.length > MAX_ECF_BYTES) return toast(t.tooLarge, { tone: 'error' });
    const { id } = await call(queries.uploadReceived, { file: picked.bytes });
    router.push(`/inbox/${id}`);
  }

  const nothing = search ? (
    <EmptyState icon="magnify" title={common.noMatches} message={terms.searchHelp} />
  ) : (
    <EmptyState icon="inbox-arrow-down-outline" title={t.none[tray]} message={t.noneHelp[tray]} />
  );
  return (
    <Screen
      title={t.title}
      back="/purchases"
      scroll={false}
      primaryAction={{
        label: t.upload,
        icon: 'upload',
        loading: uploading.isRunning,
        onPress: () => uploading.run(upload),
      }}
      footer={uploading.error && <Notice tone="error" message={uploading.error} />}
      toolbar={
        <>
          <SearchField label={t.search} maxLength={100} value={typed} onChange={setTyped} />
          <Tabs<InboxTray> label={terms.status} options={trays} value={tray} onChange={setTray} />
        </>
      }
    >
      <DataList<InboxSummary>
        label={t.title}
        items={list.error ? [] : list.items}
        keyOf={({ id }) => id}
        onPress={({ id }) => router.push(`/inbox/${id}`)}
        onEndReached={list.loadMore}
        loadingMore={list.loadingMore}
        columns={[
          { title: names.supplier, flex: 2.2, cell: ({ issuerName }) => issuerName },
          { title: terms.date, width: 84, cell: ({ issuedOn }) => formatDay(issuedOn) },
          { title: names.ncf, width: 116, cell: ({ encf }) => encf },
          { title: names.kind, cell: ({ ecfType }) => terms.ecfTypes[ecfType] },
          { title: terms.status, width: 128, cell: (item) => <StateChip item={item} /> },
          { title: terms.total, flex: 1.3, numeric: true, cell: totalOf },
        ]}
        row={(item) => ({
          title: item.issuerName,
          subtitle: `${item.encf}\n${formatDay(item.issuedOn)} · ${terms.ecfTypes[item.ecfType]}`,
          value: totalOf(item),
          trailing: <StateChip item={item} />,
        })}
        empty={list.isLoading || list.error ? <Pending error={list.error} onRetry={list.retry} /> : nothing}
      />
    </Screen>
  );
}
