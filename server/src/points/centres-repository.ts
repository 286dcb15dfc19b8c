import { CONTENT_FORMAT } from '@dove-va/content/src/bundle-schema';
import { bundledCatalogue } from '@dove-va/content/src/bundled-catalogue';
import { bundledGuide } from '@dove-va/content/src/bundled-guide';
import type { Database } from '../database/database';

/** Stores this build's AMA centres, unless another instance has stored a newer content version. */
export async function saveBundledCentres(database: Database): Promise<void> {
  const contentVersion = Number(bundledCatalogue.meta.version);
  const row = {
    contentFormat: CONTENT_FORMAT,
    contentVersion,
    centres: JSON.stringify(bundledGuide.centres),
  };
  await database
    .insertInto('amaCentres')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .column('contentFormat')
        .doUpdateSet(row)
        .where('amaCentres.contentVersion', '<=', contentVersion),
    )
    .execute();
}

function selectCurrentFormat(database: Database) {
  return database.selectFrom('amaCentres').where('contentFormat', '=', CONTENT_FORMAT);
}

export async function loadCentresVersion(database: Database): Promise<number> {
  const row = await selectCurrentFormat(database)
    .select('contentVersion')
    .executeTakeFirstOrThrow();
  return row.contentVersion;
}

export function loadCentres(database: Database) {
  return selectCurrentFormat(database)
    .select(['contentVersion', 'centres'])
    .executeTakeFirstOrThrow();
}
