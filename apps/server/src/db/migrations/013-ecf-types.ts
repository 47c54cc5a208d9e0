import { can } from './rules';

export const ecfTypes = `
alter table parties add foreign_id text, add ecf_type text;

alter table documents
  drop constraint documents_type_check,
  add check (type in ('quote', 'order', 'delivery', 'invoice', 'credit_note', 'debit_note', 'expense')),
  add buyer_foreign_id text,
  add reference json,
  add ecf_issued_on date,
  add paper_ncf text,
  -- False when DGII, rejecting it, said that its number may be used again.
  add number_spent boolean not null default true;
create unique index documents_paper on documents (business_id, paper_ncf) where paper_ncf is not null;
create index documents_unsettled on documents (business_id, fiscal_status, position)
  where fiscal_status in ('queued', 'sent', 'conditional', 'rejected');
create index documents_by_first_source on documents (business_id, (sources -> 0 ->> 'id')) where type = 'debit_note';
-- Devices do not pull documents, so the version that this stamps means nothing.
select set_config('app.version', '0', true);
update documents set reference = json_build_object(
  'kind', case when (modifies ->> 'annuls')::boolean then 'annuls' else 'amounts' end,
  'ncf', modifies -> 'encf', 'issuedOn', modifies -> 'issuedOn', 'reason', modifies -> 'reason')
where type = 'credit_note';
alter table document_lines add itbis_withheld_cents bigint, add isr_withheld_cents bigint;
alter table account_entries drop constraint account_entries_kind_check, add check (kind in
  ('opening', 'invoice', 'credit_note', 'debit_note', 'purchase', 'supplier_note', 'payment', 'withholding', 'refund', 'reversal'));

-- A document has one e-CF in force. Those before it stay, each with how it ended and what DGII said of it.
alter table ecfs
  add ending text check (ending in ('rejected', 'freed', 'replaced')),
  add ended_at timestamptz,
  add verdict json,
  -- The business's data as signed, where that was corrected after the sale.
  add issuer json,
  drop constraint ecfs_number,
  drop constraint ecfs_document;
create unique index ecfs_number on ecfs (business_id, environment, encf) where ending is distinct from 'freed';
create unique index ecfs_document on ecfs (business_id, document_id) where ending is null;
create index ecfs_ended on ecfs (business_id, document_id) where ending is not null;

create policy documents_insert_office on documents for insert to pos_request with check (
  business_id = app_business() and seller_id = app_user() and status = 'confirmed'
  and (type = 'debit_note' and ${can('debitNotes.issue')} or type = 'expense' and ${can('purchases.write')}));

-- Ends a document's e-CF so that another can take its place. Amounts, stock and payments stay as they are.
create function restart_ecf(document uuid, ended timestamptz, next json) returns void
language plpgsql security definer set search_path = public as $$
declare
  old documents := (select d from documents d where business_id = app_business() and id = document);
  fresh documents := json_populate_record(null::documents, next);
  is_void boolean := old.fiscal_status = 'rejected' and not old.undelivered;
begin
  if not coalesce(is_void and app_can('fiscal.follow')
    or old.ecf_type = 'E32' and fresh.ecf_type = 'E31' and old.fiscal_status in ('accepted', 'conditional') and app_can('ecf.upgrade'), false)
  then raise insufficient_privilege; end if;
  update ecfs set ended_at = ended,
    ending = case when not is_void then 'replaced' when old.encf = fresh.encf and not old.number_spent then 'freed' else 'rejected' end,
    verdict = json_build_object('status', old.fiscal_status, 'trackId', old.track_id, 'messages', old.fiscal_messages)
  where business_id = old.business_id and document_id = document and ending is null;
  update documents set ecf_type = fresh.ecf_type, encf = fresh.encf, reference = fresh.reference,
    ecf_issued_on = fresh.ecf_issued_on, buyer_tax_id = fresh.buyer_tax_id, buyer_foreign_id = fresh.buyer_foreign_id,
    buyer_name = fresh.buyer_name, search_key = fresh.search_key, contingency = fresh.contingency,
    fiscal_status = 'queued', track_id = null, fiscal_messages = '[]', number_spent = true
  where business_id = old.business_id and id = document;
  update account_entries set label = fresh.encf where business_id = old.business_id and id = document;
end $$;

-- Notes that its reader may not see also tie an invoice to its eNCF.
create function has_notes(invoice uuid) returns boolean language sql stable security definer set search_path = public
  return exists (select from document_lines where business_id = app_business() and document_id = invoice and taken_hundredths > 0)
    or exists (select from documents where business_id = app_business() and type = 'debit_note' and sources -> 0 ->> 'id' = invoice::text);
`;
