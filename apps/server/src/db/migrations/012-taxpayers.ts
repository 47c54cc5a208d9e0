export const taxpayers = `
-- A copy of the confirmer's name, which requests cannot read from users, and the time.
alter table parties add tax_id_confirmation jsonb;
alter table businesses add rnc_confirmation jsonb, add logo_id text;
`;
