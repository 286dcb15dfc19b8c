import type { Centre } from '@dove-va/content/src/centres/centre-schema';
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type Generated,
  type JSONColumnType,
} from 'kysely';
import { Pool } from 'pg';
import type { HouseNumber, Place, StreetSegment } from '../geocode/gazetteer';
import type { DistrictBoundary, OsmPoint, RoadGraphTile } from '../map-data/map-data';

const CONNECTION_TIMEOUT_MS = 5000;
/** Bounds the wait on a connection that the network dropped silently. */
const QUERY_TIMEOUT_MS = 120_000;

export interface Tables {
  /** Holds one row after the first import. */
  mapImport: { id: string; importedAt: Generated<Date> };
  amaCentres: { contentFormat: number; contentVersion: number; centres: JSONColumnType<Centre[]> };
  points: OsmPoint;
  streetSegments: StreetSegment;
  houseNumbers: HouseNumber;
  places: Place;
  districtBoundaries: DistrictBoundary;
  roadGraphTiles: RoadGraphTile;
}

export type Database = Kysely<Tables>;

/** Creates a pool that connects on first use. The caller must call `destroy()`. */
export function createDatabaseClient(databaseUrl: string): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    application_name: 'dove-va',
    max: 2,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process. Nothing else needs doing: the running
  // query rejects, and the pool replaces the connection.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
