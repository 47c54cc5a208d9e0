// Released migrations are made of this text, so add helpers here but never change one.

export const can = (permission: string): string => `(select app_can('${permission}'))`;

/** The business and version columns, which fill themselves in from the transaction. */
export const OWNED = 'business_id uuid not null default app_business()';
export const VERSIONED = 'version bigint not null default app_version()';

/** Row-level security for requests: an action with no condition here is not granted at all. */
export function allow(
  table: string,
  conditions: Partial<Record<'select' | 'insert' | 'update' | 'delete', string>>,
  businessColumn = 'business_id',
): string {
  const rules = Object.entries(conditions).map(
    ([action, condition]) => `
      grant ${action} on ${table} to pos_request;
      create policy ${table}_${action} on ${table} for ${action} to pos_request
        ${action === 'insert' ? 'with check' : 'using'} (${businessColumn} = app_business() and (${condition}));`,
  );
  return `alter table ${table} enable row level security; ${rules.join('')}`;
}

/** Requests cannot touch the table at all. */
export const serverOnly = (table: string): string => allow(table, {});

export const stampUpdates = (table: string): string =>
  `create trigger stamp_version before update on ${table} for each row execute function stamp_version();`;

/** Devices pull the table by version. */
export const synced = (table: string): string =>
  `${stampUpdates(table)} create index ${table}_version on ${table} (business_id, version);`;

/** Refuses, even to the owner, deleting rows and updating them (or only the given columns). */
export const permanent = (table: string, columns?: string): string => `
  create trigger permanent before update ${columns ? `of ${columns}` : ''} or delete or truncate on ${table}
    for each statement execute function refuse_change();`;

/** As `permanent`, except that rows which meet the condition may be deleted. */
export const permanentUnless = (table: string, columns: string, condition: string): string => `
  create trigger permanent before update of ${columns} or truncate on ${table}
    for each statement execute function refuse_change();
  create trigger kept before delete on ${table} for each row when (not (${condition})) execute function refuse_change();`;
