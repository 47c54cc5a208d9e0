import { MEMBER_STATUSES, type Member, matchesTerms, queries, searchKey, searchTerms } from '@pos/core';
import { useState } from 'react';
import { Pending, useQuery, useWorkplace } from '@/data';
import { commonText, termsText, useText } from '@/i18n';
import { teamText } from '@/i18n/team';
import { DataList, EmptyState, Screen, SearchField, StatusChip } from '@/ui';
import { InviteSheet, MemberSheet } from './member-sheets';

function MemberStatus({ member: { status, invitationMail } }: { member: Member }) {
  const t = useText(teamText);
  if (status === 'active') return <StatusChip tone="success" label={t.statuses.active} />;
  if (status === 'disabled') return <StatusChip tone="info" icon="account-off-outline" label={t.statuses.disabled} />;
  if (!invitationMail) return <StatusChip tone="warning" label={t.expired} />;
  if (invitationMail === 'queued' || invitationMail === 'sent')
    return <StatusChip tone="warning" icon="email-outline" label={t.statuses.invited} />;
  return (
    <StatusChip tone={invitationMail === 'saved' ? 'warning' : 'error'} icon="email-alert-outline" label={t.notSent} />
  );
}

const inOrder = (a: Member, b: Member): number =>
  MEMBER_STATUSES.indexOf(a.status) - MEMBER_STATUSES.indexOf(b.status) || a.name.localeCompare(b.name);

export function TeamScreen() {
  const [t, terms, common] = [useText(teamText), useText(termsText), useText(commonText)];
  const { user } = useWorkplace().session;
  const { data, error, mutate } = useQuery(queries.listMembers, {});
  const [search, setSearch] = useState('');
  const [isInviting, setIsInviting] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const members = data?.items ?? [];
  const open = members.find(({ id }) => id === openId);
  const words = searchTerms(search);
  const nameOf = ({ id, name }: Member): string => (id === user.id ? t.you(name) : name);
  return (
    <Screen
      title={t.title}
      back="/settings"
      scroll={false}
      primaryAction={{ label: t.invite, icon: 'account-plus-outline', onPress: () => setIsInviting(true) }}
      toolbar={<SearchField label={t.search} value={search} onChange={setSearch} />}
    >
      <DataList
        label={t.title}
        items={members.filter(({ name, email }) => matchesTerms(searchKey(name, email), words)).sort(inOrder)}
        keyOf={({ id }) => id}
        onPress={({ id }) => setOpenId(id)}
        columns={[
          { title: terms.name, cell: nameOf },
          { title: terms.email, flex: 1.4, cell: ({ email }) => email },
          { title: t.role, width: 140, cell: ({ role }) => terms.roles[role] },
          { title: terms.status, width: 150, cell: (member) => <MemberStatus member={member} /> },
        ]}
        row={(member) => ({
          title: nameOf(member),
          subtitle: `${terms.roles[member.role]}\n${member.email}`,
          trailing: member.status !== 'active' && <MemberStatus member={member} />,
        })}
        empty={
          data ? (
            <EmptyState icon="magnify" title={common.noMatches} message={terms.searchHelp} />
          ) : (
            <Pending error={error} onRetry={() => void mutate()} />
          )
        }
      />
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
      {open && <MemberSheet member={open} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}
