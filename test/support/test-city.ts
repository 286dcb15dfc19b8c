import type { Coordinates } from '@dove-va/contract/src/coordinates';

// A synthetic city at Rome's coordinates. Its street grid reaches from Termini to the AMA centres
// Acqua Acetosa, Tiburtina, Villa Gordiani and Cinecittà.

/** A junction of the grid, on Via Nazionale, in Municipio I. */
export const TERMINI: Coordinates = { lat: 41.901, lon: 12.5018 };
export const VILLA_GORDIANI: Coordinates = { lat: 41.889254, lon: 12.547629 };

export const CITY_BOUNDS = { south: 41.83, west: 12.46, north: 41.96, east: 12.6 };
/** A hole in the city and in Municipio I, like the Vatican. */
export const ENCLAVE_BOUNDS = { south: 41.9, west: 12.465, north: 41.906, east: 12.472 };

export const DISTRICT_BOUNDS = {
  I: { south: 41.87, west: 12.46, north: 41.915, east: 12.52 },
  II: { south: 41.915, west: 12.46, north: 41.96, east: 12.52 },
  IV: { south: 41.915, west: 12.52, north: 41.96, east: 12.6 },
  V: { south: 41.87, west: 12.52, north: 41.915, east: 12.6 },
  VII: { south: 41.83, west: 12.46, north: 41.87, east: 12.6 },
};

const GRID_STEP_DEGREES = 0.004;

/** From south to north. Via Nazionale is at index 13. */
const EAST_WEST_NAMES = (
  'Appia Tuscolana Anagnina Latina Ardeatina Ostiense Portuense Casilina Labicana Merulana ' +
  'Teano Prenestina Cavour Nazionale Collatina Tiburtina Nomentana Salaria Pinciana Aurelia ' +
  'Trionfale Flaminia Cassia Tiberina'
).split(' ');

/** From west to east. */
const NORTH_SOUTH_NAMES = (
  'Ancona Bari Bologna Cagliari Catania Marsala Como Cremona Ferrara Firenze Genova Livorno ' +
  'Lucca Mantova Messina Milano Modena Napoli Padova Palermo Parma Perugia Ravenna Siena Torino Verona'
).split(' ');

function getJunction(row: number, column: number): Coordinates {
  return {
    lat: Number((TERMINI.lat + (row - 13) * GRID_STEP_DEGREES).toFixed(4)),
    lon: Number((TERMINI.lon + (column - 5) * GRID_STEP_DEGREES).toFixed(4)),
  };
}

export function listTestStreets() {
  const eastWestStreets = EAST_WEST_NAMES.map((name, row) => ({
    name: `Via ${name}`,
    highway: row % 4 === 1 ? 'primary' : 'residential',
    positions: NORTH_SOUTH_NAMES.map((_name, column) => getJunction(row, column)),
  }));
  const northSouthStreets = NORTH_SOUTH_NAMES.map((name, column) => ({
    name: `Viale ${name}`,
    highway: column % 5 === 0 ? 'secondary' : 'residential',
    positions: EAST_WEST_NAMES.map((_name, row) => getJunction(row, column)),
  }));
  return [...eastWestStreets, ...northSouthStreets];
}
