import type { Coordinates } from '@dove-va/contract/src/coordinates';
import type { OsmElement } from '@dove-va/server/src/import/osm/osm-element';
import { writeOsmFile } from '@dove-va/server/src/import/osm/write-osm-file';
import {
  CITY_BOUNDS,
  DISTRICT_BOUNDS,
  ENCLAVE_BOUNDS,
  listTestStreets,
  VILLA_GORDIANI,
} from './test-city';
import { createOsmBuilder, type Bounds, type OsmBuilder } from './test-osm-builder';

export const BATTERY_CONTAINER_COUNT = 25;

/** Positions of the house numbers on Via Nazionale. */
export const HOUSE_NUMBERS = {
  '10': { lat: 41.9011, lon: 12.499 },
  '22/A': { lat: 41.9011, lon: 12.4975 },
  '100': { lat: 41.9011, lon: 12.4925 },
  '228': { lat: 41.9011, lon: 12.4865 },
};

const PHARMACY = { amenity: 'pharmacy' };
const CENTRE = { amenity: 'recycling', recycling_type: 'centre' };
const CONTAINER = { amenity: 'recycling', recycling_type: 'container' };

function getFootprint({ lat, lon }: Coordinates): Bounds {
  return { south: lat - 0.0001, west: lon - 0.0001, north: lat + 0.0001, east: lon + 0.0001 };
}

function addBoundaries({ addAreaRelation }: OsmBuilder): void {
  const boundary = { type: 'boundary', boundary: 'administrative' };
  addAreaRelation(CITY_BOUNDS, { ...boundary, admin_level: '8', name: 'Roma' }, ENCLAVE_BOUNDS);
  for (const [numeral, bounds] of Object.entries(DISTRICT_BOUNDS)) {
    const tags = { ...boundary, admin_level: '10', name: `Municipio Roma ${numeral}` };
    addAreaRelation(bounds, tags, numeral === 'I' ? ENCLAVE_BOUNDS : undefined);
  }
}

function addStreets({ addNode, addWay }: OsmBuilder): void {
  const nodeIdsByPosition = new Map<string, number>();
  function getNodeId(position: Coordinates): number {
    const key = JSON.stringify(position);
    const id = nodeIdsByPosition.get(key) ?? addNode(position);
    nodeIdsByPosition.set(key, id);
    return id;
  }
  for (const { name, highway, positions } of listTestStreets()) {
    addWay(positions.map(getNodeId), { highway, name });
  }
  for (const [number, position] of Object.entries(HOUSE_NUMBERS)) {
    addNode(position, { 'addr:street': 'Via Nazionale', 'addr:housenumber': number });
  }
  addNode({ lat: 41.8895, lon: 12.529 }, { place: 'neighbourhood', name: 'Pigneto' });
}

function addPublicPoints({ addNode, addClosedWay, addAreaRelation }: OsmBuilder): void {
  addNode(
    { lat: 41.9011, lon: 12.5 },
    {
      ...PHARMACY,
      name: 'Farmacia Diurna',
      opening_hours: 'Mo-Sa 08:30-19:30',
      'addr:street': 'Via Nazionale',
      'addr:housenumber': '2',
    },
  );
  addNode(
    { lat: 41.905, lon: 12.504 },
    { ...PHARMACY, name: 'Farmacia Notturna', opening_hours: '24/7' },
  );
  addNode({ lat: 41.897, lon: 12.508 }, { ...PHARMACY, name: 'Farmacia Senza Orari' });
  addNode({ lat: 41.893, lon: 12.51 }, PHARMACY);
  addClosedWay(getFootprint({ lat: 41.8893, lon: 12.515 }), {
    ...PHARMACY,
    name: 'Farmacia Edificio',
  });
  addAreaRelation(getFootprint({ lat: 41.8693, lon: 12.574 }), {
    ...CENTRE,
    type: 'multipolygon',
    name: 'Isola Ecologica di Prova',
  });
  addNode({ lat: 41.885, lon: 12.52 }, { ...CONTAINER, 'recycling:drugs': 'yes' });
  addNode({ lat: 41.909, lon: 12.496 }, { ...CONTAINER, 'recycling:clothes': 'yes' });
  // Spaced so that the 20 points nearest to Termini include AMA centres.
  for (let index = 0; index < BATTERY_CONTAINER_COUNT; index++) {
    const position = { lat: 41.8971, lon: 12.504 + index * 0.0032 };
    addNode(position, { ...CONTAINER, 'recycling:batteries': 'yes' });
  }
}

/** Every name contains "Esclus", so a test can assert that none is served. */
function addExcludedPoints({ addNode }: OsmBuilder): void {
  const position = { lat: 41.903, lon: 12.503 };
  addNode(position, { ...PHARMACY, name: 'Parafarmacia Esclusa' });
  addNode(position, { 'disused:amenity': 'pharmacy', name: 'Farmacia Esclusa (disused)' });
  addNode(position, { ...CENTRE, access: 'private', name: 'Centro Escluso (private)' });
  addNode(position, { ...CENTRE, operator: 'Rottami S.r.l.', name: 'Centro Escluso (firm)' });
  addNode({ lat: 41.903, lon: 12.468 }, { ...PHARMACY, name: 'Farmacia Esclusa (enclave)' });
  addNode({ lat: 41.82, lon: 12.55 }, { ...CENTRE, name: 'Centro Escluso (other town)' });
  addNode(VILLA_GORDIANI, { ...CENTRE, name: 'Centro Escluso (same site as an AMA centre)' });
}

/** Returns the elements of the synthetic city, plus whatever `addElements` adds. */
export function createTestElements(addElements?: (builder: OsmBuilder) => void): OsmElement[] {
  const builder = createOsmBuilder();
  addStreets(builder);
  addPublicPoints(builder);
  addExcludedPoints(builder);
  addBoundaries(builder);
  addElements?.(builder);
  return builder.elements;
}

export function writeTestExtract(file: string, elements = createTestElements()): Promise<void> {
  return writeOsmFile(file, [elements]);
}
