export const expenses = `
-- The e-CF that the business issued for a purchase, the E34 that annulled it, and what it says is withheld.
alter table purchases
  add document_id uuid,
  add annulment_id uuid,
  add itbis_withheld_cents bigint not null default 0,
  add isr_withheld_cents bigint not null default 0,
  add isr_type text,
  add foreign key (business_id, document_id) references documents,
  add foreign key (business_id, annulment_id) references documents;
create unique index purchases_document on purchases (business_id, document_id) where document_id is not null;
create index purchases_annulment on purchases (business_id, annulment_id) where annulment_id is not null;
create trigger permanent_ecf before update on purchases for each row
  when ((old.document_id, old.itbis_withheld_cents, old.isr_withheld_cents)
      is distinct from (new.document_id, new.itbis_withheld_cents, new.isr_withheld_cents)
    or old.document_id is not null and (old.day, old.goods_cents, old.services_cents, old.tax_cents, old.total_cents)
      <> (new.day, new.goods_cents, new.services_cents, new.tax_cents, new.total_cents))
  execute function refuse_change();
`;
