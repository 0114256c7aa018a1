import { sql } from 'kysely';
import type { Connection } from '../connection';

/** The photos' bytes, and when the last good backup was made. */
export async function up({ sql: db, kind }: Connection): Promise<void> {
  const [text, blob] = kind === 'sqlite' ? [sql`text`, sql`blob`] : [sql`text collate "C"`, sql`bytea`];
  await sql`create table photo ("shopId" ${text} not null, id ${text} not null, bytes ${blob} not null,
    constraint photo_key primary key ("shopId", id))`.execute(db);
  // A JPEG does not compress.
  if (kind === 'postgres') await sql`alter table photo alter bytes set storage external`.execute(db);
  await sql`create table backup (at ${text} not null, constraint backup_key primary key (at))`.execute(db);
}
