import {
  accountEndpoints,
  commands,
  formatDateTime,
  matchesTerms,
  queries,
  type SignedInDevice,
  searchKey,
  searchTerms,
} from '@pos/core';
import { useState } from 'react';
import useSWR from 'swr';
import { callAccount, Pending, useCall, useQuery, useSaveNotice, useTask } from '@/data';
import { commonText, termsText, textOf, useText } from '@/i18n';
import { teamText } from '@/i18n/team';
import {
  Button,
  confirm,
  DataList,
  EmptyState,
  IconButton,
  ListRow,
  Notice,
  Screen,
  SearchField,
  Section,
  StatusChip,
  toast,
} from '@/ui';

const ICONS = { browser: 'web', phone: 'cellphone', program: 'api' } as const;

const nameOf = ({ kind, name }: SignedInDevice): string => (kind === 'program' ? textOf(teamText).programs : name);

/** Every member's, for an administrator, who can bar a device from this business and from no other. */
export function DevicesScreen() {
  const [t, terms, common] = [useText(teamText), useText(termsText), useText(commonText)];
  const [call, task] = [useCall(), useTask()];
  const { data, error, mutate } = useQuery(queries.listDevices, {});
  const [search, setSearch] = useState('');
  const words = searchTerms(search);
  async function revoke({ id, userId, kind, name, userName }: SignedInDevice): Promise<void> {
    const message = kind === 'program' ? t.revokePrograms(userName) : t.revokeDevice(name);
    if (!(await confirm({ title: t.revoke, message, confirmLabel: t.revoke, danger: true }))) return;
    await task.run(() => call(commands.revokeDevice, { id, userId }).then(() => toast(t.revoked)));
  }
  const labelOf = (device: SignedInDevice): string => `${t.revoke}: ${nameOf(device)}, ${device.userName}`;
  const current = <StatusChip tone="success" label={t.thisDevice} />;
  return (
    <Screen
      title={t.devices}
      back="/settings"
      scroll={false}
      footer={useSaveNotice(task.error)}
      toolbar={
        <>
          <Notice tone="info" message={t.devicesHelp} />
          <SearchField label={t.searchDevices} value={search} onChange={setSearch} />
        </>
      }
    >
      <DataList
        label={t.devices}
        items={(data?.items ?? []).filter((device) => matchesTerms(searchKey(nameOf(device), device.userName), words))}
        keyOf={({ id, userId }) => `${userId} ${id}`}
        columns={[
          { title: t.device, cell: nameOf },
          { title: t.person, cell: ({ userName }) => userName },
          { title: t.signedIn, width: 180, cell: ({ signedInAt }) => formatDateTime(signedInAt) },
          { title: t.lastSeen, width: 180, cell: ({ lastSeenAt }) => formatDateTime(lastSeenAt) },
          {
            title: '',
            width: 150,
            numeric: true,
            cell: (device) =>
              device.current ? (
                current
              ) : (
                <Button
                  variant="text"
                  label={t.revoke}
                  accessibilityLabel={labelOf(device)}
                  onPress={() => revoke(device)}
                />
              ),
          },
        ]}
        row={(device) => ({
          icon: ICONS[device.kind],
          title: nameOf(device),
          subtitle: `${device.userName}\n${formatDateTime(device.lastSeenAt)}`,
          trailing: device.current ? (
            current
          ) : (
            <Button
              variant="text"
              label={t.revokeBriefly}
              accessibilityLabel={labelOf(device)}
              onPress={() => revoke(device)}
            />
          ),
        })}
        empty={
          data ? (
            <EmptyState icon="magnify" title={common.noMatches} message={terms.searchHelp} />
          ) : (
            <Pending error={error} onRetry={() => void mutate()} />
          )
        }
      />
    </Screen>
  );
}

/** One's own, in every business. Offline there is nothing to show or to do. */
export function OwnDevices() {
  const [t, task] = [useText(teamText), useTask()];
  const { listOwnDevices, signOutDevice } = accountEndpoints;
  const { data, mutate } = useSWR(listOwnDevices.path, () => callAccount(listOwnDevices, {}), { dedupingInterval: 0 });
  async function signOut(device: SignedInDevice): Promise<void> {
    const message = t.signOutQuestion(nameOf(device));
    if (!(await confirm({ title: t.signOutThere, message, confirmLabel: t.signOutThere }))) return;
    await task.run(() => callAccount(signOutDevice, { id: device.id }).then(() => mutate()));
  }
  if (!data) return null;
  return (
    <>
      <Section padded={false} title={t.ownDevices}>
        {data.items.map((device) => (
          <ListRow
            key={device.id}
            icon={ICONS[device.kind]}
            title={nameOf(device)}
            subtitle={formatDateTime(device.lastSeenAt)}
            trailing={
              device.current ? (
                <StatusChip tone="success" label={t.thisDevice} />
              ) : (
                <IconButton
                  icon="logout"
                  color="primary"
                  label={`${t.signOutThere}: ${nameOf(device)}`}
                  onPress={() => signOut(device)}
                />
              )
            }
          />
        ))}
      </Section>
      {task.error && <Notice tone="error" message={task.error} />}
    </>
  );
}
