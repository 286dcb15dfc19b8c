import { sql, type Migration } from 'kysely';

export const createAmaCentres: Migration = {
  async up(database) {
    await sql`
      create table ama_centres (
        content_format integer primary key,
        content_version integer not null,
        centres json not null
      );
    `.execute(database);
  },
};
