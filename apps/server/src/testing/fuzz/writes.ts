/** Has the database note each table that is written. A rollback takes the note with it. */
export async function watchWrites(server) {
  const tables = await server.sql("select tablename from pg_tables where schemaname = 'public'");
  const statements = [
    'create table noted_writes (name text)',
    `create function note_write() returns trigger language plpgsql security definer as
     'begin insert into noted_writes values (tg_table_name); return null; end'`,
    ...tables.map(
      ({ tablename }) => `create trigger note_write after insert or update or delete on ${tablename}
                          for each row execute function note_write()`,
    ),
  ];
  for (const statement of statements) await server.sql(statement);
  /** The tables written since the last call. */
  return async () => [
    ...new Set((await server.sql('delete from noted_writes returning name')).map(({ name }) => name)),
  ];
}
