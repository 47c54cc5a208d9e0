import { allow, can, OWNED, stampUpdates, VERSIONED } from './rules';

const ofVisibleDocument =
  'exists (select from documents d where d.business_id = emails.business_id and d.id = document_id)';

export const mail = `
-- Its own outbox: a queued row is sent once it is due.
create table emails (
  ${OWNED},
  id uuid not null,
  document_id uuid,
  -- Or else a payment's receipt or a party's statement: that record's id, and what the PDF says.
  record_id uuid check ((record_id is null) <> (document_id is null)),
  enclosure json check ((enclosure is null) = (record_id is null)),
  author_id uuid not null default app_user(),
  address text not null,
  status text not null check (status in ('queued', 'sent', 'saved', 'failed', 'undeliverable')),
  requested_at timestamptz not null,
  due_at timestamptz not null,
  ${VERSIONED},
  primary key (business_id, id),
  foreign key (business_id, document_id) references documents on delete cascade
);
create index emails_by_document on emails (business_id, document_id);
create index emails_by_record on emails (business_id, record_id) where record_id is not null;
create index emails_queued on emails (due_at) where status = 'queued';
${stampUpdates('emails')}
${allow('emails', {
  select: `${ofVisibleDocument} or record_id is not null and (author_id = app_user() or ${can('accounts.manage')})`,
  insert: `author_id = app_user() and (
    ${can('documents.read')} and ${ofVisibleDocument} or record_id is not null and ${can('customers.read')})`,
})}
`;
