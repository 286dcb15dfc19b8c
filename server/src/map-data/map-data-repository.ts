import { randomUUID } from 'node:crypto';
import { sql, type InsertObject } from 'kysely';
import type { Database, Tables } from '../database/database';
import type { MapData, MapImport } from './map-data';

/** Keeps a statement under PostgreSQL's limit of 65,535 parameters. */
const DEFAULT_BATCH_SIZE = 2000;

export async function findCurrentImport(database: Database): Promise<MapImport | null> {
  return (await database.selectFrom('mapImport').selectAll().executeTakeFirst()) ?? null;
}

async function replaceRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: InsertObject<Tables, Table>[],
  batchSize = DEFAULT_BATCH_SIZE,
): Promise<void> {
  // TRUNCATE is not MVCC-safe: a concurrent reader would see an empty table.
  await sql`delete from ${sql.table(table)}`.execute(database);
  for (let start = 0; start < rows.length; start += batchSize) {
    const batch = rows.slice(start, start + batchSize);
    await database.insertInto(table).values(batch).execute();
  }
}

/** Replaces all map data in one transaction, and returns the id of the new import. */
export function saveMapData(database: Database, mapData: MapData): Promise<string> {
  return database.transaction().execute(async (transaction) => {
    // Serialises concurrent imports; this mode does not block readers.
    await sql`lock table map_import in exclusive mode`.execute(transaction);
    const id = randomUUID();
    await replaceRows(transaction, 'mapImport', [{ id }]);
    await replaceRows(transaction, 'points', mapData.points);
    await replaceRows(transaction, 'streetSegments', mapData.streetSegments);
    await replaceRows(transaction, 'houseNumbers', mapData.houseNumbers);
    await replaceRows(transaction, 'places', mapData.places);
    await replaceRows(transaction, 'districtBoundaries', mapData.districtBoundaries);
    await replaceRows(transaction, 'roadGraphTiles', mapData.roadGraphTiles, 1);
    return id;
  });
}

/** Reads one import whole, even if another commits meanwhile. All lists are empty before the first. */
export function loadMapData(
  database: Database,
): Promise<{ mapImport: MapImport | null; mapData: MapData }> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (transaction) => ({
      mapImport: await findCurrentImport(transaction),
      mapData: {
        points: await transaction.selectFrom('points').selectAll().orderBy('id').execute(),
        streetSegments: await transaction.selectFrom('streetSegments').selectAll().execute(),
        houseNumbers: await transaction.selectFrom('houseNumbers').selectAll().execute(),
        places: await transaction.selectFrom('places').selectAll().execute(),
        districtBoundaries: await transaction
          .selectFrom('districtBoundaries')
          .selectAll()
          .orderBy('districtId')
          .execute(),
        roadGraphTiles: await transaction.selectFrom('roadGraphTiles').selectAll().execute(),
      },
    }));
}
