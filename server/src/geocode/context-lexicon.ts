import { createWordSet } from './lexicon';

export const NUMBER_MARKERS = createWordSet('n no nr num numero civico civ snc km');

/** Each is followed by one value: "scala B", "piano terra". */
export const UNIT_MARKERS = createWordSet(`
  scala sc interno int piano palazzina pal edificio edif lotto isola comparto negozio locale locali
  box
`);

/** Each is followed by the name of a part of Rome, whether the geocoder knows it or not. */
export const LOCALITY_MARKERS = createWordSet(
  'zona quartiere rione localita loc frazione fraz metro',
);

/** Each starts free text that runs to the end of the clause. */
export const REMARK_MARKERS = createWordSet(`
  ang angolo incrocio corner presso vicino fronte altezza accanto near gia ex ingresso palazzo
  commerciale comm cc mercato stazione
`);

/** Words that neither move an address nor place it outside Rome. */
export const IGNORED_WORDS = createWordSet(`
  roma rome rm capitale lazio italia italy it cap sn nc senza rosso street centro nord sud est ovest
  appio latino ardeatino aurelio casilino collatino labicano laurentino nomentano pinciano
  portuense prenestino salario tiburtino trionfale tuscolano
`);

/** Street types that also start the names of towns, and so never mark a cross street. */
export const TOWN_PREFIXES = createWordSet('borgo ponte belvedere');

export const CONTEXT_KEYWORDS = [
  ...NUMBER_MARKERS,
  ...UNIT_MARKERS,
  ...LOCALITY_MARKERS,
  ...REMARK_MARKERS,
  ...IGNORED_WORDS,
  'municipio',
];
