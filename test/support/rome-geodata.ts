import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_ROOT } from './test-process';

const GEODATA_DIRECTORY = path.join(REPOSITORY_ROOT, '../shared/geodata');

export const ROME_EXTRACT_FILE = path.join(GEODATA_DIRECTORY, 'rome.osm.pbf');
export const ROME_BASEMAP_FILE = path.join(GEODATA_DIRECTORY, 'rome-basemap.pmtiles');

/** The real data lies beside the repository and is optional. */
export function hasRomeGeodata(): boolean {
  return existsSync(ROME_EXTRACT_FILE);
}

/** Returns addresses as people typed them, each with the street that it means. */
export function readTypedAddresses(): { typed: string; street: string }[] {
  const table = readFileSync(path.join(GEODATA_DIRECTORY, 'typed-addresses.tsv'), 'utf8');
  const [, ...rows] = table.trim().split(/\r?\n/);
  return rows.map((row) => {
    const [typed = '', street = ''] = row.split('\t');
    return { typed, street };
  });
}
